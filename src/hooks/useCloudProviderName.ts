import { useTranslation } from 'react-i18next';
import { useServices } from './useServices';

/** `iCloud` or `Google Drive`. */
export function useCloudProviderName(): string {
  const { t } = useTranslation();
  const { syncStore } = useServices();
  return t(`sync.providers.${syncStore.provider}`);
}
