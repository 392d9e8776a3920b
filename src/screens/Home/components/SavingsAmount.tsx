import type { ReactElement } from 'react';
import { AppText } from '../../../components/AppText';
import { HUNDREDTHS_PER_UNIT } from '../../../engine/input/costFormat';
import type { Money } from '../../../engine/records';
import { useFormatter } from '../../../hooks/useFormatter';
import type { TextVariant } from '../../../theme';
import { useCountUp } from './useCountUp';

/** The most characters that fit beside the compliance ring at 320 points. */
const MAX_DISPLAY_LENGTH = 7;
const MAX_HEADLINE_LENGTH = 10;

interface SavingsAmountProps {
  readonly money: Money;
  readonly isPrimary: boolean;
}

function getFittingVariant(length: number): TextVariant {
  if (length <= MAX_DISPLAY_LENGTH) {
    return 'display';
  }
  return length <= MAX_HEADLINE_LENGTH ? 'headline' : 'title';
}

export function SavingsAmount({
  money,
  isPrimary,
}: SavingsAmountProps): ReactElement {
  const { formatMoney, getCostFormat } = useFormatter();
  // A currency without a minor unit counts up in whole units.
  const step =
    getCostFormat(money).fractionDigits === 0 ? HUNDREDTHS_PER_UNIT : 1;
  const amount = Math.round(useCountUp(money.amount) / step) * step;
  return (
    <AppText
      variant={
        isPrimary ? getFittingVariant(formatMoney(money).length) : 'subtitle'
      }
      color="onSavings"
      isTabular
    >
      {formatMoney({ ...money, amount })}
    </AppText>
  );
}
