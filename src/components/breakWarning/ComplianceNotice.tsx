import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { UseForecast } from '../../engine/forecastUse';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useFormatter } from '../../hooks/useFormatter';
import { selectCurrentMonth } from '../../store/selectors/environmentSelectors';
import { AccessibleGroup } from '../AccessibleGroup';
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

/** The rate before and after, or a phrase where two rounded rates would show no change. */
function RateChange({
  forecast: { rateBefore, rateAfter },
}: ComplianceNoticeProps): ReactElement {
  const { t } = useTranslation();
  const { formatPercent } = useFormatter();
  const before = formatPercent(rateBefore);
  const after = formatPercent(rateAfter);

  if (rateBefore === null) {
    return renderFigure(t('useItem.compliance.firstUse', { after }));
  }
  if (rateBefore === 0) {
    return renderFigure(t('useItem.compliance.alreadyZero', { before }));
  }
  if (rateBefore === rateAfter) {
    return renderFigure(t('useItem.compliance.dropsSlightly'));
  }
  return (
    <AccessibleGroup
      label={t('useItem.compliance.change', { before, after })}
      style={styles.rates}
    >
      {renderFigure(before)}
      <Icon name="arrow-right" size="sm" color="warning" />
      {renderFigure(after)}
    </AccessibleGroup>
  );
}

export function ComplianceNotice({
  forecast,
}: ComplianceNoticeProps): ReactElement {
  const { t } = useTranslation();
  const { formatMonthYear } = useFormatter();
  const isCurrentMonth = useAppSelector(selectCurrentMonth) === forecast.month;
  const message = isCurrentMonth
    ? t('useItem.compliance.drops')
    : t('useItem.compliance.dropsInMonth', {
        month: formatMonthYear(forecast.month),
      });
  return (
    <Banner icon="trending-down" message={message}>
      <RateChange forecast={forecast} />
    </Banner>
  );
}
