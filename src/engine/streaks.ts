import type { UsageLog } from './records';

/** Lengths of runs of consecutive kept uses. */
export interface Streaks {
  readonly current: number;
  readonly best: number;
}

export function getStreaks(uses: readonly UsageLog[]): Streaks {
  let current = 0;
  let best = 0;
  for (const use of uses) {
    current = use.kind === 'kept' ? current + 1 : 0;
    best = Math.max(best, current);
  }
  return { current, best };
}
