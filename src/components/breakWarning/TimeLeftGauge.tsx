import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MS_PER_SECOND } from '../../engine/timeUnits';
import { useCountdown } from '../../hooks/useCountdown';
import type { Forecast } from '../../hooks/useForecast';
import { useFormatter } from '../../hooks/useFormatter';
import { useGaugeLabel } from '../../hooks/useGaugeLabel';
import { useLayout } from '../../hooks/useLayout';
import { AppText } from '../AppText';
import { ItemGauge } from '../ItemGauge';
import { styles } from './BreakWarning.styles';

const GAUGE_SIZE = 148;
const LARGE_TEXT_GAUGE_SIZE = 88;

interface TimeLeftGaugeProps {
  readonly forecast: Forecast;
}

/** Counts down for a use made now, and shows the time that was left for an earlier one. */
export function TimeLeftGauge({ forecast }: TimeLeftGaugeProps): ReactElement {
  const { assessment, earlierTime, itemState } = forecast;
  const { t } = useTranslation();
  const { isLargeText } = useLayout();
  const { formatTimeLeft } = useFormatter();
  const isLive = earlierTime === null;
  const liveRemainingMs = useCountdown(
    isLive ? assessment.cooldownEndsAt : null,
  );
  const remainingMs = isLive
    ? liveRemainingMs
    : assessment.remainingSeconds * MS_PER_SECOND;
  const label = useGaugeLabel(itemState.item.name, remainingMs);

  const caption = (
    <>
      <AppText variant="title" isTabular>
        {formatTimeLeft(remainingMs)}
      </AppText>
      <AppText variant="caption" color="textSecondary">
        {t('useItem.warning.left')}
      </AppText>
    </>
  );

  return (
    <View accessible role="img" aria-label={label} style={styles.gauge}>
      <ItemGauge
        emoji={itemState.item.emoji}
        remainingMs={remainingMs}
        cooldownSeconds={assessment.cooldownSeconds}
        size={isLargeText ? LARGE_TEXT_GAUGE_SIZE : GAUGE_SIZE}
      >
        {!isLargeText && caption}
      </ItemGauge>
      {isLargeText && caption}
    </View>
  );
}
