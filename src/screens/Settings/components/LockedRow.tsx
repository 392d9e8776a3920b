import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../../components/Badge';
import type { IconName } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { REQUIRED_TIER, type Feature } from '../../../engine/tiers';

interface LockedRowProps {
  readonly feature: Feature;
  readonly icon: IconName;
  readonly title: string;
  readonly subtitle: string;
}

/** Names the tier that unlocks `feature`, and opens the Paywall. */
export function LockedRow({
  feature,
  ...rowProps
}: LockedRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const tier = t(`common.tiers.${REQUIRED_TIER[feature]}`);
  return (
    <ListRow
      {...rowProps}
      accessibilityHint={t('common.locked.unlock', { tier })}
      trailing={
        <Badge label={tier} tone="accent" icon="lock-outline" isSmall />
      }
      onPress={() => navigation.navigate('Paywall', { feature })}
    />
  );
}
