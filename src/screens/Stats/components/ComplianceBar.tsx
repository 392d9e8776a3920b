import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BarRow } from '../../../components/charts/BarRow';
import {
  getComplianceRate,
  getUseCount,
  type UseCounts,
} from '../../../engine/summary';
import { useFormatter } from '../../../hooks/useFormatter';

interface ComplianceBarProps {
  readonly label: string;
  readonly leading: ReactNode;
  /** At least one use. */
  readonly counts: UseCounts;
  onPress?(): void;
}

export function ComplianceBar({
  counts,
  ...rowProps
}: ComplianceBarProps): ReactElement {
  const { t } = useTranslation();
  const { formatCount, formatPercent } = useFormatter();
  const useCount = getUseCount(counts);
  const ratio = {
    kept: formatCount(counts.keptCount),
    total: formatCount(useCount),
  };
  const rate = formatPercent(getComplianceRate(counts));
  return (
    <BarRow
      {...rowProps}
      detail={t('stats.compliance.ratio', ratio)}
      value={rate}
      fraction={counts.keptCount / useCount}
      accessibilityLabel={[
        rowProps.label,
        t('stats.compliance.spokenRatio', ratio),
        rate,
      ].join(', ')}
    />
  );
}
