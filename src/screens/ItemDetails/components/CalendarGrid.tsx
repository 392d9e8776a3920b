import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { UseKindBadge } from '../../../components/UseKindBadge';
import type { ItemCalendar } from '../../../engine/itemCalendar';
import { getUseCount } from '../../../engine/summary';
import { useAppSelector } from '../../../hooks/useAppSelector';
import { useFormatter } from '../../../hooks/useFormatter';
import { selectToday } from '../../../store/selectors/monthSelectors';
import { MAX_CELL_FONT_SCALE, styles } from './CalendarGrid.styles';
import { MarkedDay } from './MarkedDay';

interface CalendarGridProps {
  readonly calendar: ItemCalendar;
}

/** A screen reader stops only on today and on days with a use. */
function CalendarGridView({ calendar }: CalendarGridProps): ReactElement {
  const { t } = useTranslation();
  const { formatCount, formatWeekday } = useFormatter();
  const today = useAppSelector(selectToday);
  const textProps = {
    'aria-hidden': true,
    isCentered: true,
    maxFontSizeMultiplier: MAX_CELL_FONT_SCALE,
  };

  return (
    <View>
      <View style={styles.weekdays}>
        {calendar.weekdays.map(weekday => (
          <AppText
            key={weekday}
            {...textProps}
            variant="caption"
            color="textSecondary"
            style={styles.weekday}
          >
            {formatWeekday(weekday, 'narrow')}
          </AppText>
        ))}
      </View>
      {calendar.weeks.map((week, weekIndex) => (
        <View key={weekIndex} style={styles.week}>
          {week.map((day, columnIndex) =>
            day !== null && (getUseCount(day) > 0 || day.dayIndex === today) ? (
              <View key={columnIndex} style={styles.markedCell}>
                <MarkedDay day={day} isToday={day.dayIndex === today} />
              </View>
            ) : (
              <AppText
                key={columnIndex}
                {...textProps}
                variant="small"
                style={styles.plainCell}
              >
                {day && formatCount(day.dayOfMonth)}
              </AppText>
            ),
          )}
        </View>
      ))}
      <View style={styles.legend}>
        <UseKindBadge
          kind="kept"
          label={t('itemDetails.calendar.kept', { count: calendar.keptCount })}
        />
        <UseKindBadge
          kind="broken"
          label={t('itemDetails.calendar.broken', {
            count: calendar.brokenCount,
          })}
        />
      </View>
    </View>
  );
}

export const CalendarGrid = memo(CalendarGridView);
