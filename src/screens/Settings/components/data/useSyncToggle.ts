import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDispatch } from '../../../../hooks/useAppDispatch';
import { useAppSelector } from '../../../../hooks/useAppSelector';
import { useCommand } from '../../../../hooks/useCommand';
import { useFormatter } from '../../../../hooks/useFormatter';
import { useServices } from '../../../../hooks/useServices';
import { enableSync } from '../../../../runtime/sync/enableSync';
import { setSyncEnabled } from '../../../../store/commands/syncCommands';
import { selectSettings } from '../../../../store/selectors/dataSelectors';
import { selectNow } from '../../../../store/selectors/environmentSelectors';
import {
  selectIsSyncRunning,
  selectSyncState,
} from '../../../../store/selectors/syncSelectors';

interface SyncToggle {
  readonly isEnabled: boolean;
  readonly isConnecting: boolean;
  readonly statusText: string;
  toggleSync(isOn: boolean): Promise<void>;
}

export function useSyncToggle(): SyncToggle {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const runCommand = useCommand();
  const { formatDateTime } = useFormatter();
  const { provider } = useServices().syncStore;
  const isEnabled = useAppSelector(selectSettings).syncEnabled;
  const isRunning = useAppSelector(selectIsSyncRunning);
  const { lastSyncedAt } = useAppSelector(selectSyncState);
  const now = useAppSelector(selectNow);
  const [isConnecting, setIsConnecting] = useState(false);

  function getStatusText(): string {
    if (!isEnabled) {
      return t(
        isConnecting ? 'sync.connecting' : `sync.description.${provider}`,
      );
    }
    if (isRunning) {
      return t('sync.syncing');
    }
    return lastSyncedAt === null
      ? t('sync.neverSynced')
      : t('sync.lastSynced', { time: formatDateTime(lastSyncedAt, now) });
  }

  async function toggleSync(isOn: boolean): Promise<void> {
    if (!isOn) {
      runCommand(setSyncEnabled(false));
      return;
    }
    setIsConnecting(true);
    await dispatch(enableSync());
    setIsConnecting(false);
  }

  return { isEnabled, isConnecting, statusText: getStatusText(), toggleSync };
}
