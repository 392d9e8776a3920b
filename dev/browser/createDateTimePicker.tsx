import { useState, type ChangeEvent, type ReactElement } from 'react';
import { fromWallClock, toWallClock } from '../../src/engine/calendar';
import type { Timestamp } from '../../src/engine/records';
import type { Clock } from '../../src/services/Clock';
import type {
  DateTimePicker,
  DateTimePickerProps,
} from '../../src/services/DateTimePicker';

const INPUT_FORMAT = 'YYYY-MM-DDTHH:mm';

export function createDateTimePicker(clock: Clock): DateTimePicker {
  function formatInputValue(at: Timestamp): string {
    return toWallClock(at, clock.getTimeZone())
      .toISOString()
      .slice(0, INPUT_FORMAT.length);
  }

  return function BrowserDateTimePicker({
    value,
    maximum,
    accessibilityLabel,
    onChange,
  }: DateTimePickerProps): ReactElement {
    // The input reports an empty value while a segment is being retyped.
    const [isIncomplete, setIsIncomplete] = useState(false);

    function handleChange(event: ChangeEvent<HTMLInputElement>): void {
      const wallTime = event.target.valueAsNumber;
      setIsIncomplete(Number.isNaN(wallTime));
      if (!Number.isNaN(wallTime)) {
        onChange(fromWallClock(new Date(wallTime), clock.getTimeZone()));
      }
    }

    return (
      <input
        type="datetime-local"
        className="date-time-field"
        aria-label={accessibilityLabel}
        value={isIncomplete ? '' : formatInputValue(value)}
        max={formatInputValue(maximum)}
        onChange={handleChange}
        onBlur={() => setIsIncomplete(false)}
      />
    );
  };
}
