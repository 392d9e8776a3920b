import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from './ConfirmDialog';

type DiscardDialogProps = Pick<
  ComponentProps<typeof ConfirmDialog>,
  'isOpen' | 'onConfirm' | 'onCancel' | 'onClosed'
>;

export function DiscardDialog(props: DiscardDialogProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ConfirmDialog
      {...props}
      isDanger
      title={t('input.discard.title')}
      message={t('input.discard.message')}
      confirmLabel={t('input.discard.confirm')}
      cancelLabel={t('input.discard.cancel')}
    />
  );
}
