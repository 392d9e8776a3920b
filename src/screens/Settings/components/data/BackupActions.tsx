import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../../components/AppText';
import { Button } from '../../../../components/Button';
import { useStyles } from './BackupSheet.styles';
import { useFileSave } from './useFileSave';

interface BackupActionsProps {
  readonly isPicking: boolean;
  onPick(): void;
  onSaved(): void;
}

export function BackupActions({
  isPicking,
  onPick,
  onSaved,
}: BackupActionsProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isSaving, startSave } = useFileSave('backup');

  async function handleSave(): Promise<void> {
    if ((await startSave()) === 'saved') {
      onSaved();
    }
  }

  return (
    <>
      <AppText color="textSecondary">
        {t('transfer.backup.description')}
      </AppText>
      <View style={styles.buttons}>
        <Button
          label={t('transfer.backup.save')}
          icon="tray-arrow-down"
          isBusy={isSaving}
          isDisabled={isPicking}
          onPress={handleSave}
        />
        <Button
          label={t('transfer.backup.restore')}
          variant="tonal"
          icon="backup-restore"
          isBusy={isPicking}
          isDisabled={isSaving}
          onPress={onPick}
        />
      </View>
    </>
  );
}
