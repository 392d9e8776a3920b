import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '../../../components/Card';
import {
  REQUIRED_TIER,
  TIERS,
  type Feature,
  type PaidTier,
  type Tier,
} from '../../../engine/tiers';
import { useLayout } from '../../../hooks/useLayout';
import type { BillingCall } from '../../../store/slices/billingSlice';
import type { ProductQuery } from '../useProducts';
import { BenefitList } from './BenefitList';
import { PlanAction } from './PlanAction';
import { PlanHeader } from './PlanHeader';
import { useStyles } from './PlanList.styles';

interface PlanListProps {
  /** The locked feature that opened the Paywall. Its tier is highlighted. */
  readonly feature: Feature | undefined;
  readonly currentTier: Tier;
  readonly scheduledTier: PaidTier | null;
  readonly productQuery: ProductQuery;
  readonly activeCall: BillingCall | null;
  onBuy(tier: PaidTier): void;
}

export function PlanList({
  feature,
  currentTier,
  scheduledTier,
  productQuery: { status, products },
  activeCall,
  onBuy,
}: PlanListProps): ReactElement {
  const styles = useStyles();
  const { isWide, isLargeText } = useLayout();
  const hasColumns = isWide && !isLargeText;
  const highlightedTier = feature ? REQUIRED_TIER[feature] : 'pro';

  return (
    <View style={[styles.list, hasColumns && styles.columns]}>
      {TIERS.filter(tier => tier !== 'free').map(tier => {
        const price = products.find(
          product => product.tier === tier,
        )?.displayPrice;
        const isHighlighted = tier === highlightedTier;
        const isOtherCallActive = activeCall !== null && activeCall !== tier;
        return (
          <Card
            key={tier}
            style={[
              styles.card,
              isHighlighted && styles.highlightedCard,
              hasColumns && styles.column,
            ]}
          >
            <PlanHeader
              tier={tier}
              price={price}
              isLoading={status === 'loading'}
            />
            <BenefitList tier={tier} highlightedFeature={feature} />
            <PlanAction
              tier={tier}
              currentTier={currentTier}
              isScheduled={tier === scheduledTier}
              isHighlighted={isHighlighted}
              isBusy={activeCall === tier}
              isDisabled={price === undefined || isOtherCallActive}
              onPress={() => onBuy(tier)}
            />
          </Card>
        );
      })}
    </View>
  );
}
