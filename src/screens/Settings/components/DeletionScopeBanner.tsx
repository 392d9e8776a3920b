import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Banner';
import { useAppSelector } from '../../../hooks/useAppSelector';
import { useServices } from '../../../hooks/useServices';
import { selectSettings } from '../../../store/selectors/dataSelectors';
import { selectSyncProblem } from '../../../store/selectors/syncSelectors';

/** Says whether `deleteAllData` reaches other devices. */
export function DeletionScopeBanner(): ReactElement {
  const { t } = useTranslation();
  const { syncStore } = useServices();
  const { syncEnabled } = useAppSelector(selectSettings);
  const isSyncPaused = useAppSelector(selectSyncProblem) !== null;
  if (!syncEnabled) {
    return (
      <Banner
        icon="cellphone"
        tone="accent"
        message={t('settings.deleteAll.scope.thisDevice')}
      />
    );
  }

  const scope = isSyncPaused ? 'allDevicesLater' : 'allDevices';
  const provider = t(`sync.providers.${syncStore.provider}`);
  return (
    <Banner
      icon="cloud-alert-outline"
      message={t(`settings.deleteAll.scope.${scope}`, { provider })}
    />
  );
}
