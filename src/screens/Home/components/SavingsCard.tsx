import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import type { Money } from '../../../engine/records';
import { useFormatter } from '../../../hooks/useFormatter';
import { useLayout } from '../../../hooks/useLayout';
import type { MonthFigures } from '../useHome';
import { ComplianceRing } from './ComplianceRing';
import { SavingsAmount } from './SavingsAmount';
import { useStyles } from './SavingsCard.styles';
import { SavingsGradient } from './SavingsGradient';

export function SavingsCard({
  month,
  savings,
  pendingSavings,
  compliancePercent,
}: MonthFigures): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { isLargeText } = useLayout();
  const { formatMoney, formatMonth } = useFormatter();

  function joinAmounts(amounts: readonly Money[]): string {
    return amounts.map(formatMoney).join(t('home.savings.amountSeparator'));
  }

  const title = t('home.savings.title', { month: formatMonth(month) });
  const caption =
    pendingSavings.length > 0
      ? t('home.savings.pending', { amount: joinAmounts(pendingSavings) })
      : t('home.savings.nonePending');

  return (
    <View style={[styles.card, !isLargeText && styles.inlineCard]}>
      <SavingsGradient />
      <Touchable
        aria-label={[title, joinAmounts(savings), caption].join(', ')}
        accessibilityHint={t('home.savings.hint')}
        onPress={() => navigation.navigate('Savings', { month })}
        style={[styles.savings, !isLargeText && styles.inlineSavings]}
      >
        <View style={styles.titleRow}>
          <AppText
            variant="overline"
            color="onSavingsSecondary"
            style={styles.title}
          >
            {title}
          </AppText>
          <Icon name="chevron-right" size="sm" color="onSavingsSecondary" />
        </View>
        {savings.map((money, index) => (
          <SavingsAmount
            key={money.currency}
            money={money}
            isPrimary={index === 0}
          />
        ))}

        <AppText variant="small" color="onSavingsSecondary" isTabular>
          {caption}
        </AppText>
      </Touchable>
      <ComplianceRing percent={compliancePercent} />
    </View>
  );
}
