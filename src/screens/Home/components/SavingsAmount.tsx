import type { ReactElement } from 'react';
import { AppText } from '../../../components/AppText';
import { HUNDREDTHS_PER_UNIT } from '../../../engine/input/costFormat';
import type { Money } from '../../../engine/records';
import { useFormatter } from '../../../hooks/useFormatter';
import { useLayout } from '../../../hooks/useLayout';
import { useTextFit } from '../../../hooks/useTextFit';
import { useStyles } from './SavingsCard.styles';
import { useCountUp } from './useCountUp';

/** Largest first. */
const PRIMARY_VARIANTS = ['display', 'headline', 'title'] as const;
/** The card's horizontal padding, without and with the compliance ring. */
const PADDING_WIDTH = 40;
const PADDING_AND_RING_WIDTH = 128;

interface SavingsAmountProps {
  readonly money: Money;
  readonly isPrimary: boolean;
}

export function SavingsAmount({
  money,
  isPrimary,
}: SavingsAmountProps): ReactElement {
  const styles = useStyles();
  const { formatMoney, getCostFormat } = useFormatter();
  // A currency without a minor unit counts up in whole units.
  const step =
    getCostFormat(money).fractionDigits === 0 ? HUNDREDTHS_PER_UNIT : 1;
  const amount = Math.round(useCountUp(money.amount) / step) * step;

  const { isLargeText, isWide } = useLayout();
  const canFitText = useTextFit();
  const inset = isLargeText || isWide ? PADDING_WIDTH : PADDING_AND_RING_WIDTH;
  const primaryVariant = PRIMARY_VARIANTS.find(variant =>
    canFitText([formatMoney(money)], variant, { count: 1, inset }),
  );

  return (
    <AppText
      variant={isPrimary && primaryVariant ? primaryVariant : 'subtitle'}
      style={styles.amount}
      color="onSavings"
      isTabular
    >
      {formatMoney({ ...money, amount })}
    </AppText>
  );
}
