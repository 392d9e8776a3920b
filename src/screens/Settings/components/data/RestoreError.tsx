import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../../components/AppText';
import { Banner } from '../../../../components/Banner';
import { Button } from '../../../../components/Button';
import { LiveRegion } from '../../../../components/LiveRegion';
import {
  MAX_BACKUP_MEGABYTES,
  type BackupError,
} from '../../../../engine/backup/backupFormat';

interface RestoreErrorProps {
  readonly error: BackupError;
  onPick(): void;
}

export function RestoreError({
  error,
  onPick,
}: RestoreErrorProps): ReactElement {
  const { t } = useTranslation();
  const message = t(`transfer.restore.errors.${error.code}`, {
    megabytes: MAX_BACKUP_MEGABYTES,
    path: error.path,
  });
  return (
    <>
      <LiveRegion role="alert" announcement={message}>
        <Banner message={message} icon="alert-circle-outline" tone="error" />
      </LiveRegion>
      <AppText color="textSecondary">
        {t('transfer.restore.nothingChanged')}
      </AppText>
      <Button label={t('transfer.restore.chooseAnother')} onPress={onPick} />
    </>
  );
}
