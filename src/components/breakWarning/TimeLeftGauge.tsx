import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Forecast } from '../../hooks/useForecast';
import { useFormatter } from '../../hooks/useFormatter';
import { useGaugeLabel } from '../../hooks/useGaugeLabel';
import { useLayout } from '../../hooks/useLayout';
import { AppText } from '../AppText';
import { MAX_FONT_SCALE_IN_GAUGE } from '../Gauge.styles';
import { ItemGauge } from '../ItemGauge';
import { styles } from './BreakWarning.styles';
import { useTimeLeftAtUse } from './useTimeLeftAtUse';

const GAUGE_SIZE = 148;
const UNCAPTIONED_GAUGE_SIZE = 88;

interface TimeLeftGaugeProps {
  readonly forecast: Forecast;
}

export function TimeLeftGauge({ forecast }: TimeLeftGaugeProps): ReactElement {
  const { assessment, itemState } = forecast;
  const { t } = useTranslation();
  const { isLargeText, isShortLandscape } = useLayout();
  const isCaptionInside = !isLargeText && !isShortLandscape;
  const { formatTimeLeft } = useFormatter();
  const remainingMs = useTimeLeftAtUse(forecast);
  const label = useGaugeLabel(itemState.item.name, remainingMs);

  const caption = (
    <>
      <AppText
        variant="title"
        isTabular
        maxFontSizeMultiplier={
          isCaptionInside ? MAX_FONT_SCALE_IN_GAUGE : undefined
        }
      >
        {formatTimeLeft(remainingMs)}
      </AppText>
      <AppText variant="caption" color="textSecondary">
        {t('useItem.warning.left')}
      </AppText>
    </>
  );

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={[styles.gauge, isShortLandscape && styles.inlineGauge]}
    >
      <ItemGauge
        emoji={itemState.item.emoji}
        remainingMs={remainingMs}
        cooldownSeconds={assessment.cooldownSeconds}
        size={isCaptionInside ? GAUGE_SIZE : UNCAPTIONED_GAUGE_SIZE}
      >
        {isCaptionInside && caption}
      </ItemGauge>
      {!isCaptionInside && <View style={styles.caption}>{caption}</View>}
    </View>
  );
}
