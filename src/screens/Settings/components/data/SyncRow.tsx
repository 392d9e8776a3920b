import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '../../../../components/Badge';
import { ListRow } from '../../../../components/ListRow';
import { SwitchRow } from '../../../../components/SwitchRow';
import { REQUIRED_TIER } from '../../../../engine/tiers';
import { useAppSelector } from '../../../../hooks/useAppSelector';
import { selectHasFeature } from '../../../../store/selectors/tierSelectors';
import { SyncDetails } from './SyncDetails';
import { useSyncToggle } from './useSyncToggle';

export function SyncRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isEnabled, isConnecting, statusText, toggleSync } = useSyncToggle();
  const isUnlocked = useAppSelector(state =>
    selectHasFeature(state, 'cloudSync'),
  );
  const rowProps = {
    icon: 'cloud-outline',
    title: t('sync.title'),
    subtitle: statusText,
  } as const;

  // After a subscription ends the switch stays, so that sync can still be turned off.
  if (!isUnlocked && !isEnabled) {
    const tier = t(`common.tiers.${REQUIRED_TIER.cloudSync}`);
    return (
      <ListRow
        {...rowProps}
        trailing={
          <Badge label={tier} tone="accent" icon="lock-outline" isSmall />
        }
        onPress={() => navigation.navigate('Paywall', { feature: 'cloudSync' })}
      />
    );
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
