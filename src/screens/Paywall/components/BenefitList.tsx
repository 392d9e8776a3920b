import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import {
  REQUIRED_TIER,
  type Feature,
  type PaidTier,
} from '../../../engine/tiers';
import { styles } from './BenefitList.styles';

type Benefit = Feature | 'everythingInPlus';

const FEATURES = Object.keys(REQUIRED_TIER) as Feature[];

function listBenefits(tier: PaidTier): Benefit[] {
  const features = FEATURES.filter(feature => REQUIRED_TIER[feature] === tier);
  return tier === 'pro' ? ['everythingInPlus', ...features] : features;
}

interface BenefitListProps {
  readonly tier: PaidTier;
  readonly highlightedFeature: Feature | undefined;
}

export function BenefitList({
  tier,
  highlightedFeature,
}: BenefitListProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View role="list" style={styles.list}>
      {listBenefits(tier).map(benefit => {
        const isHighlighted = benefit === highlightedFeature;
        return (
          <View key={benefit} role="listitem" style={styles.benefit}>
            <Icon
              name={isHighlighted ? 'check-circle' : 'check'}
              size="md"
              color={isHighlighted ? 'accent' : 'success'}
            />
            <AppText
              variant={isHighlighted ? 'smallStrong' : 'small'}
              color={isHighlighted ? 'accent' : 'text'}
              style={styles.label}
            >
              {t(`paywall.benefits.${benefit}`)}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}
