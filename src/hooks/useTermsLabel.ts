import { useTranslation } from 'react-i18next';
import type { Money } from '../engine/records';
import { useFormatter } from './useFormatter';

/** `$25.00 · every week`. */
export function useTermsLabel(cost: Money, cooldownSeconds: number): string {
  const { t } = useTranslation();
  const { formatFrequency, formatMoney } = useFormatter();
  return t('common.terms', {
    cost: formatMoney(cost),
    frequency: formatFrequency(cooldownSeconds),
  });
}
