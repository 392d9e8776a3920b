import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { UseForecast } from '../../engine/forecastUse';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useFormatter } from '../../hooks/useFormatter';
import { selectCurrentMonth } from '../../store/selectors/environmentSelectors';
import { AppText } from '../AppText';
import { Banner } from '../Banner';
import { Icon } from '../Icon';
import { styles } from './BreakWarning.styles';

interface ComplianceNoticeProps {
  readonly forecast: UseForecast;
}

function renderFigure(text: string): ReactElement {
  return (
    <AppText variant="smallStrong" color="warning" isTabular>
      {text}
    </AppText>
  );
}

/** Says "drop" only if the rate falls: a month can have no rate yet, or already stand at 0%. */
export function ComplianceNotice({
  forecast,
}: ComplianceNoticeProps): ReactElement {
  const { month, rateBefore, rateAfter } = forecast;
  const { t } = useTranslation();
  const { formatMonthYear, formatPercent } = useFormatter();
  const isCurrentMonth = useAppSelector(selectCurrentMonth) === month;
  const before = formatPercent(rateBefore);
  const after = formatPercent(rateAfter);

  function addMonth(message: string): string {
    return isCurrentMonth
      ? message
      : t('useItem.compliance.inMonth', {
          message,
          month: formatMonthYear(month),
        });
  }

  if (rateBefore === null || rateBefore === 0) {
    const outcome = rateBefore === rateAfter ? 'stays' : 'becomes';
    return (
      <Banner
        icon="trending-neutral"
        message={addMonth(t(`useItem.compliance.${outcome}`, { rate: after }))}
      />
    );
  }

  return (
    <Banner
      icon="trending-down"
      message={addMonth(t('useItem.compliance.drops'))}
    >
      {rateBefore === rateAfter ? (
        renderFigure(t('useItem.compliance.dropsSlightly'))
      ) : (
        <View
          accessible
          role="img"
          aria-label={t('useItem.compliance.change', { before, after })}
          style={styles.rates}
        >
          {renderFigure(before)}
          <Icon name="arrow-right" size="sm" color="warning" />
          {renderFigure(after)}
        </View>
      )}
    </Banner>
  );
}
