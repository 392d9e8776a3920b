import { useTranslation } from 'react-i18next';
import { roundUpToMinute } from '../engine/countdown';
import { useFormatter } from './useFormatter';

/** `Takeout, 2 days 4 hours left`. It omits seconds, which a screen reader would keep repeating. */
export function useGaugeLabel(name: string, remainingMs: number): string {
  const { t } = useTranslation();
  const { formatSpokenTimeLeft } = useFormatter();
  if (remainingMs === 0) {
    return t('common.gauge.ready', { name });
  }
  return t('common.gauge.cooling', {
    name,
    timeLeft: formatSpokenTimeLeft(roundUpToMinute(remainingMs)),
  });
}
