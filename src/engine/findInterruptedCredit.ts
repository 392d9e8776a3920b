import { findPartitionIndex } from './arrays';
import type { SavingsCredit, Timestamp } from './records';
import type { ItemState } from './replay';

/** The earned or upcoming credit that a use at `usedAt` would cancel. */
export function findInterruptedCredit(
  { uses, credits, upcomingCredits }: ItemState,
  usedAt: Timestamp,
): SavingsCredit | undefined {
  const previousUse =
    uses[findPartitionIndex(uses, use => use.usedAt <= usedAt) - 1];
  return [...credits, ...upcomingCredits].find(
    credit => credit.id === previousUse?.id && credit.earnedAt > usedAt,
  );
}
