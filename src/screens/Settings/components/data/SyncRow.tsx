import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SwitchRow } from '../../../../components/SwitchRow';
import { useHasFeature } from '../../../../hooks/useHasFeature';
import { LockedRow } from '../LockedRow';
import { SyncDetails } from './SyncDetails';
import { useSyncToggle } from './useSyncToggle';

export function SyncRow(): ReactElement {
  const { t } = useTranslation();
  const { isEnabled, isConnecting, statusText, toggleSync } = useSyncToggle();
  const isUnlocked = useHasFeature('cloudSync');
  const rowProps = {
    icon: 'cloud-outline',
    title: t('sync.title'),
    subtitle: statusText,
  } as const;

  // After a subscription ends the switch stays, so that sync can still be turned off.
  if (!isUnlocked && !isEnabled) {
    return <LockedRow {...rowProps} feature="cloudSync" />;
  }
  return (
    <View>
      <SwitchRow
        {...rowProps}
        isOn={isEnabled || isConnecting}
        isDisabled={isConnecting}
        onChange={toggleSync}
      />
      {!isConnecting && <SyncDetails isEnabled={isEnabled} />}
    </View>
  );
}
