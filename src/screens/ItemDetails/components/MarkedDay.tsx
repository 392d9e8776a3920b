import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AccessibleGroup } from '../../../components/AccessibleGroup';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { USE_KIND_MARKS } from '../../../components/UseKindBadge';
import type { CalendarDay } from '../../../engine/itemCalendar';
import type { UseKind } from '../../../engine/records';
import { useFormatter } from '../../../hooks/useFormatter';
import { TONES, useTheme } from '../../../theme';
import { MAX_CELL_FONT_SCALE } from './CalendarGrid.styles';
import { useStyles } from './MarkedDay.styles';

/** The first kind that a day has gives its colour. */
const KINDS_BY_PRECEDENCE: readonly UseKind[] = ['broken', 'kept'];

interface MarkedDayProps {
  readonly day: CalendarDay;
  readonly isToday: boolean;
}

export function MarkedDay({ day, isToday }: MarkedDayProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const { formatCount, formatDay } = useFormatter();

  const kinds = KINDS_BY_PRECEDENCE.filter(kind => day[`${kind}Count`] > 0);
  const tone = kinds[0] && TONES[USE_KIND_MARKS[kinds[0]].tone];
  const label = [
    ...(isToday ? [t('itemDetails.calendar.today')] : []),
    formatDay(day.dayIndex),
    ...kinds.map(kind =>
      t(`itemDetails.calendar.${kind}`, { count: day[`${kind}Count`] }),
    ),
  ].join(', ');

  return (
    <AccessibleGroup
      label={label}
      style={[
        styles.day,
        isToday && styles.today,
        tone && { backgroundColor: colors[tone.tint] },
      ]}
    >
      <AppText
        variant="smallStrong"
        color={tone?.color}
        maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}
      >
        {formatCount(day.dayOfMonth)}
      </AppText>
      <View style={styles.icons}>
        {kinds.length === 0 && (
          <Icon name="circle-medium" size="sm" color="accent" />
        )}
        {kinds.map(kind => (
          <Icon
            key={kind}
            name={USE_KIND_MARKS[kind].icon}
            size="sm"
            color={tone?.color}
          />
        ))}
      </View>
    </AccessibleGroup>
  );
}
