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
  readonly isHighlighted: boolean;
  readonly isBusy: boolean;
  readonly isDisabled: boolean;
  onPress(): void;
}

/** The button that buys `tier`, or the marker of the current plan. */
export function PlanAction({
  tier,
  currentTier,
  isHighlighted,
  ...buttonProps
}: PlanActionProps): ReactElement {
  const { t } = useTranslation();
  if (tier === currentTier) {
    return (
      <View style={styles.currentPlan}>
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
      <Button
        {...buttonProps}
        label={t(isDowngrade ? 'paywall.downgrade' : 'paywall.buy', {
          tier: t(`common.tiers.${tier}`),
        })}
        variant={isHighlighted ? 'primary' : 'tonal'}
      />
    </>
  );
}
