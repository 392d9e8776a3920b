import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../../components/AppText';
import { Button } from '../../../../components/Button';
import { LiveRegion } from '../../../../components/LiveRegion';
import { useFormatter } from '../../../../hooks/useFormatter';
import type { RestorePreview } from '../../../../runtime/transfer/backupCommands';
import { useStyles } from './BackupSheet.styles';

interface RestoreConfirmationProps {
  readonly preview: RestorePreview;
  onConfirm(): void;
  onCancel(): void;
}

export function RestoreConfirmation({
  preview: { backup, changes },
  onConfirm,
  onCancel,
}: RestoreConfirmationProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatCount, formatFullDate } = useFormatter();
  const hasChanges = changes.itemCount + changes.useCount > 0;

  function formatCounts(totalCount: number, changedCount: number): string {
    const total = formatCount(totalCount);
    return hasChanges && changedCount < totalCount
      ? t('transfer.restore.toRestore', {
          total,
          changed: formatCount(changedCount),
        })
      : total;
  }

  const rows = [
    ['savedOn', formatFullDate(backup.createdAt)],
    ['items', formatCounts(backup.items.length, changes.itemCount)],
    ['uses', formatCounts(backup.logs.length, changes.useCount)],
  ] as const;

  return (
    <>
      <LiveRegion style={styles.summary}>
        {rows.map(([name, value]) => (
          <View key={name} accessible style={styles.summaryRow}>
            <AppText color="textSecondary">
              {t(`transfer.restore.${name}`)}
            </AppText>
            <AppText variant="bodyStrong" isTabular>
              {value}
            </AppText>
          </View>
        ))}
      </LiveRegion>
      <AppText color="textSecondary">
        {t(
          `transfer.restore.${hasChanges ? 'previewMessage' : 'unchangedMessage'}`,
        )}
      </AppText>
      {hasChanges ? (
        <View style={styles.buttons}>
          <Button label={t('transfer.restore.confirm')} onPress={onConfirm} />
          <Button
            label={t('common.cancel')}
            variant="neutral"
            onPress={onCancel}
          />
        </View>
      ) : (
        <Button label={t('transfer.restore.done')} onPress={onCancel} />
      )}
    </>
  );
}
