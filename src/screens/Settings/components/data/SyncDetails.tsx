import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../../components/AppText';
import { Badge } from '../../../../components/Badge';
import { LiveRegion } from '../../../../components/LiveRegion';
import { useAppSelector } from '../../../../hooks/useAppSelector';
import { useCloudProviderName } from '../../../../hooks/useCloudProviderName';
import {
  selectSyncProblem,
  selectSyncState,
} from '../../../../store/selectors/syncSelectors';
import { ResumeSyncAction } from './ResumeSyncAction';
import { styles } from './SyncDetails.styles';

interface SyncDetailsProps {
  readonly isEnabled: boolean;
}

/** Why sync is paused, off or incomplete. Renders nothing while all is well. */
export function SyncDetails({
  isEnabled,
}: SyncDetailsProps): ReactElement | null {
  const { t } = useTranslation();
  const provider = useCloudProviderName();
  const problem = useAppSelector(selectSyncProblem);
  const skippedCount = useAppSelector(selectSyncState).skippedRecords.length;
  const problemText = problem && t(`sync.problems.${problem}`, { provider });
  // While sync is off, a problem answers a press of the switch.
  const announcement = isEnabled ? null : problemText;

  const isPaused = isEnabled && problem !== null;
  const hasSkippedRecords = isEnabled && skippedCount > 0;
  if (problem === null && !hasSkippedRecords) {
    return null;
  }
  return (
    <View style={styles.details}>
      {isPaused && (
        <Badge label={t('sync.paused')} tone="warning" icon="pause" isSmall />
      )}
      <LiveRegion announcement={announcement}>
        <AppText
          variant="small"
          color={isEnabled ? 'textSecondary' : 'warning'}
        >
          {problemText ?? t('sync.skipped', { count: skippedCount, provider })}
        </AppText>
      </LiveRegion>
      {isPaused && <ResumeSyncAction problem={problem} provider={provider} />}
    </View>
  );
}
