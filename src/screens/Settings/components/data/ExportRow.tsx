import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../../components/ListRow';
import { useHasFeature } from '../../../../hooks/useHasFeature';
import { useFileSave } from './useFileSave';

export function ExportRow(): ReactElement {
  const { t } = useTranslation();
  const { isSaving, startSave } = useFileSave('export');
  const hasFullHistory = useHasFeature('fullHistory');
  return (
    <ListRow
      icon="tray-arrow-up"
      title={t('transfer.export.title')}
      subtitle={t(
        `transfer.export.${hasFullHistory ? 'everyUse' : 'recentUses'}`,
      )}
      hasChevron
      isBusy={isSaving}
      onPress={startSave}
    />
  );
}
