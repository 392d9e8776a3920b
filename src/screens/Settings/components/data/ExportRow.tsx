import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { ListRow } from '../../../../components/ListRow';
import { useAppSelector } from '../../../../hooks/useAppSelector';
import { selectHasFeature } from '../../../../store/selectors/tierSelectors';
import { useTheme } from '../../../../theme';
import { useFileSave } from './useFileSave';

export function ExportRow(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { isSaving, startSave } = useFileSave('export');
  const hasFullHistory = useAppSelector(state =>
    selectHasFeature(state, 'fullHistory'),
  );
  return (
    <ListRow
      icon="tray-arrow-up"
      title={t('transfer.export.title')}
      subtitle={t(
        `transfer.export.${hasFullHistory ? 'everyUse' : 'recentUses'}`,
      )}
      trailing={
        isSaving && <ActivityIndicator aria-hidden color={colors.accent} />
      }
      hasChevron={!isSaving}
      isDisabled={isSaving}
      aria-busy={isSaving}
      onPress={startSave}
    />
  );
}
