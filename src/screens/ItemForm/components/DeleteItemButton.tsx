import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { ConfirmDialog } from '../../../components/ConfirmDialog';

interface DeleteItemButtonProps {
  readonly name: string;
  onDelete(): void;
}

export function DeleteItemButton({
  name,
  onDelete,
}: DeleteItemButtonProps): ReactElement {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmDeletion(): void {
    setIsConfirming(false);
    onDelete();
  }

  return (
    <>
      <Button
        label={t('common.delete')}
        variant="dangerText"
        isCompact
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isDanger
        isOpen={isConfirming}
        title={t('itemForm.delete.title', { name })}
        message={t('itemForm.delete.message')}
        confirmLabel={t('common.delete')}
        onConfirm={confirmDeletion}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
