import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import type { Timestamp, UsageLog } from '../../../engine/records';
import { useCommand } from '../../../hooks/useCommand';
import { useFormatter } from '../../../hooks/useFormatter';
import { useNotice } from '../../../hooks/useNotice';
import { deleteLog, restoreLog } from '../../../store/commands/logCommands';

interface FutureLogNoticeProps {
  readonly log: UsageLog;
  readonly now: Timestamp;
}

export function FutureLogNotice({
  log,
  now,
}: FutureLogNoticeProps): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatter();
  const runCommand = useCommand();
  const showNotice = useNotice();

  function removeLog(): void {
    if (runCommand(deleteLog(log.itemId, log.id)).ok) {
      showNotice({
        message: t('useItem.futureLog.removed'),
        onUndo: () => runCommand(restoreLog(log)),
      });
    }
  }

  return (
    <Banner
      icon="clock-alert-outline"
      message={t('useItem.futureLog.message', {
        time: formatDateTime(log.usedAt, now),
      })}
    >
      <Button
        label={t('useItem.futureLog.remove')}
        variant="onTint"
        isCompact
        onPress={removeLog}
      />
    </Banner>
  );
}
