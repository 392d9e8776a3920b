import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { useFormatter } from '../../hooks/useFormatter';
import { usePreferences } from '../../hooks/usePreferences';
import type { DateTimePickerProps } from '../../services/DateTimePicker';
import { styles } from './DialogDateTimePicker.styles';

/** Android has no combined picker. Each dialog changes its own fields of `value` and keeps the rest. */
export function DialogDateTimePicker({
  value,
  maximum,
  accessibilityLabel,
  onChange,
}: DateTimePickerProps): ReactElement {
  const { formatWeekdayDate, formatTime } = useFormatter();
  const { uses24HourClock } = usePreferences();
  const buttons = [
    {
      mode: 'date',
      icon: 'calendar',
      label: formatWeekdayDate(value, maximum),
    },
    { mode: 'time', icon: 'clock-outline', label: formatTime(value) },
  ] as const;

  function openDialog(mode: 'date' | 'time'): void {
    DateTimePickerAndroid.open({
      mode,
      value: new Date(value),
      maximumDate: new Date(maximum),
      is24Hour: uses24HourClock,
      onValueChange: (_event, date) => onChange(date.getTime()),
    });
  }

  return (
    <View style={styles.buttons}>
      {buttons.map(({ mode, icon, label }) => (
        <Button
          key={mode}
          isCompact
          variant="tonal"
          icon={icon}
          label={label}
          accessibilityLabel={`${accessibilityLabel}, ${label}`}
          onPress={() => openDialog(mode)}
        />
      ))}
    </View>
  );
}
