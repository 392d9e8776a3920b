import type { ReactElement } from 'react';
import {
  MS_PER_DAY,
  MS_PER_HOUR,
  MS_PER_MINUTE,
} from '../../../src/engine/timeUnits';
import type { Clock } from '../../../src/services/Clock';
import { formatDateTime } from '../formatTime';
import { useClockTime } from '../useClockTime';
import type { Options } from './ChoiceProps';
import { Segments } from './Segments';

interface TimeControlsProps {
  readonly clock: Clock;
  onAdvance(durationMs: number): void;
}

const STEPS: Options<number> = [
  [10 * MS_PER_MINUTE, '+10m'],
  [MS_PER_HOUR, '+1h'],
  [MS_PER_DAY, '+1d'],
  [7 * MS_PER_DAY, '+7d'],
  [30 * MS_PER_DAY, '+30d'],
];

export function TimeControls({
  clock,
  onAdvance,
}: TimeControlsProps): ReactElement {
  const now = useClockTime(clock);
  return (
    <section aria-label="Time">
      <h2>
        Time <span>{formatDateTime(now, clock)}</span>
      </h2>
      <Segments label="Move on" options={STEPS} onSelect={onAdvance} />
    </section>
  );
}
