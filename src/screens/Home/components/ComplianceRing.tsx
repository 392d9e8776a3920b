import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Gauge } from '../../../components/Gauge';
import { MAX_FONT_SCALE_IN_GAUGE } from '../../../components/Gauge.styles';
import { useFormatter } from '../../../hooks/useFormatter';
import { useLayout } from '../../../hooks/useLayout';
import { styles } from './ComplianceRing.styles';

const RING_SIZE = 72;

interface ComplianceRingProps {
  /** Null when the month has no uses. */
  readonly percent: number | null;
}

export function ComplianceRing({ percent }: ComplianceRingProps): ReactElement {
  const { t } = useTranslation();
  const { isLargeText } = useLayout();
  const rate = useFormatter().formatPercent(percent);
  const rateText = (
    <AppText
      variant="subtitle"
      color="onSavings"
      isTabular
      maxFontSizeMultiplier={isLargeText ? undefined : MAX_FONT_SCALE_IN_GAUGE}
    >
      {rate}
    </AppText>
  );

  return (
    <View
      accessible
      role="img"
      aria-label={
        percent === null
          ? t('home.compliance.emptyLabel')
          : t('home.compliance.label', { rate })
      }
      style={isLargeText ? styles.row : styles.column}
    >
      <Gauge
        fraction={(percent ?? 0) / 100}
        size={RING_SIZE}
        color="onSavings"
        trackColor="savingsTrack"
      >
        {!isLargeText && rateText}
      </Gauge>
      <View style={styles.caption}>
        {isLargeText && rateText}
        <AppText variant="caption" color="onSavingsSecondary">
          {t('home.compliance.title')}
        </AppText>
      </View>
    </View>
  );
}
