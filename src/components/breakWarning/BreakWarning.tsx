import { useEffect, type ReactElement } from 'react';
import { Trans } from 'react-i18next';
import { View } from 'react-native';
import type { Forecast } from '../../hooks/useForecast';
import { useFormatter } from '../../hooks/useFormatter';
import { useServices } from '../../hooks/useServices';
import { AppText } from '../AppText';
import { styles } from './BreakWarning.styles';
import { ComplianceNotice } from './ComplianceNotice';
import { TimeLeftGauge } from './TimeLeftGauge';

interface BreakWarningProps {
  readonly title: string;
  readonly forecast: Forecast;
}

type Incentive =
  'waitAndSave' | 'waitAndKeep' | 'earlierGivesUp' | 'earlierCountsAsBroken';

function getIncentive({ earlierTime, forfeitedAmount }: Forecast): Incentive {
  if (earlierTime === null) {
    return forfeitedAmount > 0 ? 'waitAndSave' : 'waitAndKeep';
  }
  return forfeitedAmount > 0 ? 'earlierGivesUp' : 'earlierCountsAsBroken';
}

export function BreakWarning({
  title,
  forecast,
}: BreakWarningProps): ReactElement {
  const { assessment, itemState, forfeitedAmount, now } = forecast;
  const { haptics } = useServices();
  const { formatEndPhrase, formatMoney } = useFormatter();
  useEffect(() => haptics.playEffect('warning'), [haptics]);

  return (
    <>
      <View style={styles.summary}>
        <TimeLeftGauge forecast={forecast} />
        <AppText role="heading" variant="title" isCentered>
          {title}
        </AppText>
        <AppText color="textSecondary" isCentered>
          <Trans
            i18nKey={`useItem.warning.${getIncentive(forecast)}`}
            values={{
              time: formatEndPhrase(assessment.cooldownEndsAt ?? now, now),
              amount: formatMoney({
                amount: forfeitedAmount,
                currency: itemState.item.currency,
              }),
            }}
            components={{
              amount: (
                <AppText color="success" isTabular style={styles.amount} />
              ),
            }}
          />
        </AppText>
      </View>
      <ComplianceNotice forecast={forecast} />
    </>
  );
}
