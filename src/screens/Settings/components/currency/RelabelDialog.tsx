import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../../components/Banner';
import { ConfirmDialog } from '../../../../components/ConfirmDialog';
import type { ItemState } from '../../../../engine/replay';
import { useCommand } from '../../../../hooks/useCommand';
import { useFormatter } from '../../../../hooks/useFormatter';
import { useNotice } from '../../../../hooks/useNotice';
import { relabelCurrency } from '../../../../store/commands/settingsCommands';

interface RelabelDialogProps {
  readonly currency: string;
  /** The items that are not in `currency`. The dialog is open while there are any. */
  readonly itemStates: readonly ItemState[];
  onClose(): void;
}

export function RelabelDialog({
  currency,
  itemStates,
  onClose,
}: RelabelDialogProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const runCommand = useCommand();
  const showNotice = useNotice();
  const [firstItemState] = itemStates;
  const values = { currency, count: itemStates.length };

  function formatExample({ item, costPerUse: amount }: ItemState): string {
    return t('settings.currency.relabel.example', {
      name: item.name,
      before: formatMoney({ amount, currency: item.currency }),
      after: formatMoney({ amount, currency }),
    });
  }

  function relabelItems(): void {
    if (runCommand(relabelCurrency(currency)).ok) {
      onClose();
      showNotice({ message: t('settings.currency.relabel.done', values) });
    }
  }

  return (
    <ConfirmDialog
      isOpen={itemStates.length > 0}
      title={t('settings.currency.relabel.title', values)}
      message={t('settings.currency.relabel.message', values)}
      confirmLabel={t('settings.currency.relabel.confirm', values)}
      cancelLabel={t('settings.currency.relabel.cancel')}
      onConfirm={relabelItems}
      onCancel={onClose}
    >
      {firstItemState && (
        <Banner
          icon="tag-outline"
          tone="accent"
          message={formatExample(firstItemState)}
        />
      )}
    </ConfirmDialog>
  );
}
