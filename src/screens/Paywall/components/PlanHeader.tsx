import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { AccessibleGroup } from '../../../components/AccessibleGroup';
import { AppText } from '../../../components/AppText';
import type { PaidTier } from '../../../engine/tiers';
import { useTheme } from '../../../theme';
import { styles } from './PlanHeader.styles';

interface PlanHeaderProps {
  readonly tier: PaidTier;
  /** Undefined until the store has given it. */
  readonly price: string | undefined;
  readonly isLoading: boolean;
}

export function PlanHeader({
  tier,
  price,
  isLoading,
}: PlanHeaderProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View style={styles.header}>
      <AppText role="heading" variant="title">
        {t(`common.tiers.${tier}`)}
      </AppText>
      {isLoading && (
        <ActivityIndicator
          aria-label={t('paywall.loadingPrice')}
          color={colors.accent}
        />
      )}
      {price !== undefined && (
        <AccessibleGroup
          label={t('paywall.priceLabel', { price })}
          style={styles.price}
        >
          <AppText variant="subtitle" isTabular>
            {price}{' '}
            <AppText variant="small" color="textSecondary">
              {t('paywall.perMonth')}
            </AppText>
          </AppText>
        </AccessibleGroup>
      )}
    </View>
  );
}
