import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components/ListRow';
import { useHasFeature } from '../../../hooks/useHasFeature';
import { LockedRow } from './LockedRow';
import { useWatchStatus } from './useWatchStatus';

export function WatchRow(): ReactElement {
  const { t } = useTranslation();
  const status = useWatchStatus();
  const canLog = useHasFeature('watchLogging');
  const rowProps = {
    icon: 'watch-variant',
    title: t('settings.watch.title'),
  } as const;
  return status === 'installed' && !canLog ? (
    <LockedRow
      {...rowProps}
      feature="watchLogging"
      subtitle={t('settings.watch.loggingLocked')}
    />
  ) : (
    <ListRow {...rowProps} subtitle={t(`settings.watch.${status}`)} />
  );
}
