import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Banner';
import { BannerButton } from '../../../components/BannerButton';
import type { Item, Timestamp, UsageLog } from '../../../engine/records';
import { useDeleteEntry } from '../../../hooks/useDeleteEntry';
import { useFormatter } from '../../../hooks/useFormatter';

interface FutureLogNoticeProps {
  readonly item: Item;
  readonly log: UsageLog;
  readonly now: Timestamp;
}

export function FutureLogNotice({
  item,
  log,
  now,
}: FutureLogNoticeProps): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatter();
  const deleteEntry = useDeleteEntry();

  return (
    <Banner
      icon="clock-alert-outline"
      message={t('useItem.futureLog.message', {
        time: formatDateTime(log.usedAt, now),
      })}
    >
      <BannerButton
        label={t('useItem.futureLog.remove')}
        onPress={() => deleteEntry({ item, log, isFuture: true })}
      />
    </Banner>
  );
}
