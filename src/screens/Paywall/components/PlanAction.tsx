import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { compareTiers, type PaidTier, type Tier } from '../../../engine/tiers';
import { styles } from './PlanAction.styles';

interface PlanActionProps {
  readonly tier: PaidTier;
  readonly currentTier: Tier;
  /** True if `tier` starts at the next renewal. Google Play refuses to schedule it twice. */
  readonly isScheduled: boolean;
  readonly isHighlighted: boolean;
  readonly isBusy: boolean;
  readonly isDisabled: boolean;
  onPress(): void;
}

/** The button that buys `tier`, or the marker of the current or next plan. */
export function PlanAction({
  tier,
  currentTier,
  isScheduled,
  isHighlighted,
  ...buttonProps
}: PlanActionProps): ReactElement {
  const { t } = useTranslation();
  if (tier === currentTier) {
    return (
      <View style={styles.marker}>
        <Badge label={t('paywall.currentPlan')} tone="success" icon="check" />
      </View>
    );
  }

  const isDowngrade = compareTiers(tier, currentTier) < 0;
  return (
    <>
      {currentTier !== 'free' && (
        <AppText variant="caption" color="textSecondary" isCentered>
          {t(isDowngrade ? 'paywall.downgradeNote' : 'paywall.upgradeNote')}
        </AppText>
      )}
      {isScheduled ? (
        <View style={styles.marker}>
          <Badge
            label={t('paywall.nextPlan')}
            tone="accent"
            icon="timer-sand"
          />
        </View>
      ) : (
        <Button
          {...buttonProps}
          label={t(isDowngrade ? 'paywall.downgrade' : 'paywall.buy', {
            tier: t(`common.tiers.${tier}`),
          })}
          variant={isHighlighted ? 'primary' : 'tonal'}
        />
      )}
    </>
  );
}
