import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { getDayIndex, getDayStart } from '../../../engine/calendar';
import type { Timestamp } from '../../../engine/records';
import { useAppSelector } from '../../../hooks/useAppSelector';
import { useFormatter } from '../../../hooks/useFormatter';
import { createAppSelector } from '../../../store/selectors/createAppSelector';
import {
  selectNow,
  selectZone,
} from '../../../store/selectors/environmentSelectors';
import { styles } from './ItemRow.styles';

/** End labels depend only on the day, so rows do not re-render on every change of `now`. */
const selectTodayStart = createAppSelector(
  [selectNow, selectZone],
  (now, zone) => getDayStart(getDayIndex(now, zone), zone),
);

interface ItemStatusProps {
  readonly endsAt: Timestamp | null;
  readonly remainingMs: number;
  readonly isStacked: boolean;
}

export function ItemStatus({
  endsAt,
  remainingMs,
  isStacked,
}: ItemStatusProps): ReactElement {
  const { t } = useTranslation();
  const { formatEndLabel, formatTimeLeft } = useFormatter();
  const todayStart = useAppSelector(selectTodayStart);

  if (endsAt === null || remainingMs === 0) {
    return <Badge tone="success" icon="check" label={t('common.ready')} />;
  }
  return (
    <View style={isStacked ? styles.stackedTime : styles.inlineTime}>
      <AppText variant="bodyStrong" color="accent" isTabular>
        {formatTimeLeft(remainingMs)}
      </AppText>
      <AppText variant="caption" color="textSecondary" isTabular>
        {formatEndLabel(endsAt, todayStart)}
      </AppText>
    </View>
  );
}
