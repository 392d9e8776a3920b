import type { ReactElement } from 'react';
import type { Clock } from '../../src/services/Clock';
import { formatTime } from './formatTime';
import { useClockTime } from './useClockTime';

interface StatusBarProps {
  readonly clock: Clock;
  readonly height: number;
}

export function StatusBar({ clock, height }: StatusBarProps): ReactElement {
  const now = useClockTime(clock);
  return (
    <div className="status-bar" style={{ height }} aria-hidden>
      {formatTime(now, clock)}
      <svg width="52" height="12" fill="currentColor">
        <path d="M0 8h3v4H0zM5 6h3v6H5zM10 3h3v9h-3zM15 0h3v12h-3zM50 4h1.5v4H50z" />
        <rect
          x="26.5"
          y="0.5"
          width="22"
          height="11"
          rx="3.5"
          fill="none"
          stroke="currentColor"
        />
        <rect x="28.5" y="2.5" width="15" height="7" rx="1.5" />
      </svg>
    </div>
  );
}
