import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Banner';
import { useAppSelector } from '../../../hooks/useAppSelector';
import { useCloudProviderName } from '../../../hooks/useCloudProviderName';
import { selectSettings } from '../../../store/selectors/dataSelectors';
import { selectSyncProblem } from '../../../store/selectors/syncSelectors';

/** Says whether `deleteAllData` reaches other devices. */
export function DeletionScopeBanner(): ReactElement {
  const { t } = useTranslation();
  const provider = useCloudProviderName();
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

  return (
    <Banner
      icon="cloud-alert-outline"
      message={t(`settings.deleteAll.scope.${scope}`, { provider })}
    />
  );
}
