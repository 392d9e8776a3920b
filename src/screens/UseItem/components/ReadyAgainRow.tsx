import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Timestamp } from '../../../engine/records';
import { MS_PER_DAY } from '../../../engine/timeUnits';
import { useFormatter } from '../../../hooks/useFormatter';
import { DetailRow } from './DetailRow';

interface ReadyAgainRowProps {
  readonly readyAt: Timestamp;
  readonly now: Timestamp;
}

export function ReadyAgainRow({
  readyAt,
  now,
}: ReadyAgainRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime, formatWeekdayDate } = useFormatter();
  const formatReadyAt =
    readyAt - now <= MS_PER_DAY ? formatDateTime : formatWeekdayDate;
  return (
    <DetailRow
      icon="snowflake"
      label={t('useItem.confirm.readyAgain')}
      value={
        readyAt > now
          ? formatReadyAt(readyAt, now)
          : t('useItem.confirm.alreadyReady')
      }
    />
  );
}
