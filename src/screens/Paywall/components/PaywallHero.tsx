import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Gauge } from '../../../components/Gauge';
import { Icon, type IconName } from '../../../components/Icon';
import {
  FREE_ITEM_LIMIT,
  type Feature,
  type Tier,
} from '../../../engine/tiers';
import {
  MARK_FRACTION,
  MARK_MIN_WINDOW_HEIGHT,
  MARK_SIZE,
  styles,
} from './PaywallHero.styles';

type Reason = Feature | 'choosePlan' | 'changePlan';

const REASON_ICONS: Record<Reason, IconName> = {
  unlimitedItems: 'infinity',
  widgets: 'widgets-outline',
  itemStats: 'chart-bar',
  categoryStats: 'shape-outline',
  fullHistory: 'history',
  cloudSync: 'cloud-outline',
  watchLogging: 'watch-variant',
  choosePlan: 'star-four-points',
  changePlan: 'star-four-points',
};

interface PaywallHeroProps {
  /** The locked feature that opened the Paywall, if any. */
  readonly feature: Feature | undefined;
  readonly currentTier: Tier;
  /** Omits the mark to make room for a banner. */
  readonly isCompact: boolean;
}

export function PaywallHero({
  feature,
  currentTier,
  isCompact,
}: PaywallHeroProps): ReactElement {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const reason =
    feature ?? (currentTier === 'free' ? 'choosePlan' : 'changePlan');
  return (
    <View style={styles.hero}>
      {!isCompact && height >= MARK_MIN_WINDOW_HEIGHT && (
        <View style={styles.mark}>
          <Gauge fraction={MARK_FRACTION} size={MARK_SIZE}>
            <Icon name={REASON_ICONS[reason]} color="accent" />
          </Gauge>
        </View>
      )}
      <AppText role="heading" variant="headline" isCentered>
        {t(`paywall.reasons.${reason}.title`)}
      </AppText>
      <AppText color="textSecondary" isCentered>
        {t(`paywall.reasons.${reason}.message`, { limit: FREE_ITEM_LIMIT })}
      </AppText>
    </View>
  );
}
