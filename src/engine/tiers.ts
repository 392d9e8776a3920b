import type { MonthIndex } from './calendar';

export const PAID_TIERS = ['plus', 'pro'] as const;
export const TIERS = ['free', ...PAID_TIERS] as const;
export type Tier = (typeof TIERS)[number];
export type PaidTier = Exclude<Tier, 'free'>;

export const FREE_ITEM_LIMIT = 5;
const PAST_MONTHS_WITHOUT_FULL_HISTORY = 3;

/** The lowest tier that unlocks each feature. Every gate reads this table. */
export const REQUIRED_TIER = {
  unlimitedItems: 'plus',
  widgets: 'plus',
  itemStats: 'plus',
  categoryStats: 'pro',
  fullHistory: 'pro',
  cloudSync: 'pro',
  watchLogging: 'pro',
} as const satisfies Record<string, PaidTier>;

export type Feature = keyof typeof REQUIRED_TIER;

export function compareTiers(left: Tier, right: Tier): number {
  return TIERS.indexOf(left) - TIERS.indexOf(right);
}

export function hasFeature(tier: Tier, feature: Feature): boolean {
  return compareTiers(tier, REQUIRED_TIER[feature]) >= 0;
}

export function canAddItem(tier: Tier, itemCount: number): boolean {
  return itemCount < FREE_ITEM_LIMIT || hasFeature(tier, 'unlimitedItems');
}

/** The first month of History, credits, calendar and CSV, or null for no limit. */
export function getFirstHistoryMonth(
  tier: Tier,
  currentMonth: MonthIndex,
): MonthIndex | null {
  return hasFeature(tier, 'fullHistory')
    ? null
    : currentMonth - PAST_MONTHS_WITHOUT_FULL_HISTORY;
}
