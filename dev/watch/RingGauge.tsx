import type { ReactElement, ReactNode } from 'react';
import './ringGauge.css';

interface RingGaugeProps {
  /** Null draws the full ring of a Ready item. */
  readonly fraction: number | null;
  readonly children: ReactNode;
}

/** Decorative. Its container sets `--gauge-size`. */
export function RingGauge({
  fraction,
  children,
}: RingGaugeProps): ReactElement {
  return (
    <span className="ring-gauge" aria-hidden>
      <svg viewBox="0 0 100 100">
        <circle className={fraction === null ? 'ring-ready' : 'ring-track'} />
        {fraction !== null && (
          <circle
            className="ring-arc"
            pathLength={1}
            strokeDasharray={`${fraction} 1`}
          />
        )}
      </svg>
      <span>{children}</span>
    </span>
  );
}
