import SystemDateTimePicker from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import type { DateTimePickerProps } from '../../services/DateTimePicker';
import { useTheme } from '../../theme';

export function CompactDateTimePicker({
  value,
  maximum,
  accessibilityLabel,
  onChange,
}: DateTimePickerProps): ReactElement {
  const { colors } = useTheme();
  return (
    <SystemDateTimePicker
      mode="datetime"
      display="compact"
      value={new Date(value)}
      maximumDate={new Date(maximum)}
      accentColor={colors.accent}
      accessibilityLabel={accessibilityLabel}
      onValueChange={(_event, date) => onChange(date.getTime())}
    />
  );
}
