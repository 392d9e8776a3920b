import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useTimeLeftAtUse } from '../../../components/breakWarning/useTimeLeftAtUse';
import { roundUpToMinute } from '../../../engine/countdown';
import type { Forecast } from '../../../hooks/useForecast';
import { useFormatter } from '../../../hooks/useFormatter';
import { DetailRow } from './DetailRow';

interface TimeLeftRowProps {
  readonly forecast: Forecast;
}

export function TimeLeftRow({ forecast }: TimeLeftRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatSpokenTimeLeft, formatTimeLeft } = useFormatter();
  const remainingMs = useTimeLeftAtUse(forecast);
  return (
    <DetailRow
      icon="timer-sand"
      label={t('useItem.details.earlyBy')}
      value={formatTimeLeft(remainingMs)}
      spokenValue={formatSpokenTimeLeft(roundUpToMinute(remainingMs))}
    />
  );
}
