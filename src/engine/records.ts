/** Milliseconds since the Unix epoch. */
export type Timestamp = number;

/** Money as an integer count of hundredths in every currency: ¥500 is 50000. */
export type Hundredths = number;

export const SELECTABLE_CATEGORIES = [
  'travel',
  'shopping',
  'food',
  'entertainment',
  'lifestyle',
  'health',
  'finance',
] as const;
export const CATEGORIES = [...SELECTABLE_CATEGORIES, 'other'] as const;
export type Category = (typeof CATEGORIES)[number];

export type UseKind = 'kept' | 'broken';

interface BaseRecord {
  readonly id: string;
  /** Last-writer-wins version. Strictly increases within a ledger. */
  readonly updatedAt: Timestamp;
  /** True until the cloud has acknowledged this version. Never leaves the device. */
  readonly dirty: boolean;
}

export interface Item extends BaseRecord {
  readonly name: string;
  readonly emoji: string;
  readonly category: Category;
  /** ISO 4217 code. Applies to the item's terms, logs and credits. */
  readonly currency: string;
  readonly templateId: string | null;
  readonly createdAt: Timestamp;
  readonly deleted: boolean;
}

/** An item's cooldown length and cost from `at` onwards. Immutable. */
export interface Terms extends BaseRecord {
  readonly itemId: string;
  readonly at: Timestamp;
  readonly cooldownSeconds: number;
  readonly costPerUse: Hundredths;
  readonly writtenAt: Timestamp;
}

export interface UsageLog extends BaseRecord {
  readonly itemId: string;
  readonly usedAt: Timestamp;
  readonly kind: UseKind;
  readonly plannedCost: Hundredths;
  readonly actualCost: Hundredths;
  readonly note: string | null;
  readonly remainingSecondsAtUse: number;
  /** The first `updatedAt`. Edits, undo and restore preserve it. */
  readonly writtenAt: Timestamp;
  readonly deleted: boolean;
}

export type LedgerRecord = Item | Terms | UsageLog;

/** Every stored record of one item, tombstones included. */
export interface Ledger {
  readonly itemId: string;
  /** Null while sync has delivered terms or logs ahead of their item. */
  readonly item: Item | null;
  /** Sorted by `at`, `writtenAt`, `id`. */
  readonly terms: readonly Terms[];
  /** Sorted by `usedAt`, `writtenAt`, `id`. */
  readonly logs: readonly UsageLog[];
  /** Version of the last backup restore on this device, or 0. */
  readonly restoredAt: Timestamp;
}

/** Unordered records of any number of items. */
export interface RecordSet {
  readonly items: readonly Item[];
  readonly terms: readonly Terms[];
  readonly logs: readonly UsageLog[];
}

/** Derived by replay and never stored. `id` is that of the log that opened the cycle. */
export interface SavingsCredit {
  readonly id: string;
  readonly itemId: string;
  readonly earnedAt: Timestamp;
  readonly amount: Hundredths;
}

/** The fields of an item that the user edits. */
export interface ItemInput {
  readonly name: string;
  readonly emoji: string;
  readonly category: Category;
  readonly cooldownSeconds: number;
  readonly costPerUse: Hundredths;
}

export interface Money {
  readonly amount: Hundredths;
  readonly currency: string;
}
