import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { MonthIndex } from '../../engine/calendar';
import { HUNDREDTHS_PER_UNIT } from '../../engine/input/costFormat';
import type { Money } from '../../engine/records';
import type { SavingsTrend } from '../../engine/savingsTrend';
import { useFormatter } from '../../hooks/useFormatter';
import { useLayout } from '../../hooks/useLayout';
import { useTextFit, type Cells } from '../../hooks/useTextFit';
import { Card } from '../Card';
import { BarColumn } from './BarColumn';
import { BarRow } from './BarRow';
import { COLUMNS_INSET, MIN_AMOUNT_GAP, styles } from './SavingsChart.styles';

interface SavingsChartProps {
  readonly trend: SavingsTrend;
  readonly selectedMonth: MonthIndex;
  /** Earlier months cannot be selected. They keep their column, but get no row. */
  readonly firstMonth: MonthIndex;
  /** True where charts of several currencies stand together. */
  readonly hasCurrencyInTitle?: boolean;
  onSelectMonth(month: MonthIndex): void;
}

/** Amounts too wide for a column are rounded, and failing that get rows. A bar selects its month. */
export function SavingsChart({
  trend: { currency, months },
  selectedMonth,
  firstMonth,
  hasCurrencyInTitle = false,
  onSelectMonth,
}: SavingsChartProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney, formatMonthYear, formatShortMoney, formatShortMonth } =
    useFormatter();
  const { isLargeText } = useLayout();
  const canFitText = useTextFit();

  const title = hasCurrencyInTitle
    ? t('stats.trend.titleWithCurrency', { currency })
    : t('stats.trend.title');
  const maxAmount = Math.max(...months.map(({ amount }) => amount));

  function formatRoundedMoney({ amount }: Money): string {
    const wholeUnits = Math.round(amount / HUNDREDTHS_PER_UNIT);
    return formatShortMoney({
      amount: wholeUnits * HUNDREDTHS_PER_UNIT,
      currency,
    });
  }

  const columns: Cells = {
    count: months.length,
    inset: COLUMNS_INSET + months.length * MIN_AMOUNT_GAP,
  };
  const formatColumnValue = [formatShortMoney, formatRoundedMoney].find(
    formatAmount =>
      !isLargeText &&
      canFitText(
        months.map(({ amount }) => formatAmount({ amount, currency })),
        'caption',
        columns,
      ),
  );
  const hasColumns = formatColumnValue !== undefined;
  const shownMonths = months.filter(
    ({ month }) => hasColumns || month >= firstMonth,
  );
  const Bar = hasColumns ? BarColumn : BarRow;
  const formatLabel = hasColumns ? formatShortMonth : formatMonthYear;
  const formatValue = formatColumnValue ?? formatMoney;

  return (
    <Card title={title}>
      <View
        role="radiogroup"
        aria-label={title}
        style={hasColumns && styles.columns}
      >
        {shownMonths.map(({ month, amount }, index) => {
          const money = { amount, currency };
          return (
            <Bar
              key={index}
              label={formatLabel(month)}
              value={formatValue(money)}
              fraction={amount / maxAmount}
              accessibilityLabel={`${formatMonthYear(month)}, ${formatMoney(money)}`}
              isSelected={month === selectedMonth}
              onPress={
                month >= firstMonth ? () => onSelectMonth(month) : undefined
              }
            />
          );
        })}
      </View>
    </Card>
  );
}
