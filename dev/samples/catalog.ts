import type { Category } from '../../src/engine/records';

export interface CatalogEntry {
  readonly name: string;
  readonly emoji: string;
  readonly category: Category;
  readonly days: number;
  readonly dollars: number;
}

type Row = readonly [
  name: string,
  emoji: string,
  category: Category,
  days: number,
  dollars: number,
];

const ROWS: readonly Row[] = [
  ['Cinema night', '🎬', 'entertainment', 14, 18],
  ['Bakery treat', '🧁', 'food', 3, 4.5],
  ['Fancy coffee', '☕️', 'food', 3, 6.5],
  ['Takeout', '🍜', 'food', 7, 25],
  ['New clothes', '👟', 'shopping', 30, 80],
  ['Taxi home', '🚕', 'travel', 7, 18],
  ['Fresh flowers', '💐', 'lifestyle', 10, 15],
  ['Energy drink', '🥤', 'health', 2, 3.5],
  ['Lottery ticket', '🎟️', 'finance', 7, 5],
  ['Online order', '📦', 'shopping', 14, 35],
  ['Pizza night', '🍕', 'food', 7, 22],
  ['Sushi', '🍣', 'food', 14, 40],
  ['Ice cream', '🍦', 'food', 3, 5],
  ['Burger', '🍔', 'food', 7, 14],
  ['Brunch', '🥞', 'food', 14, 30],
  ['Lunch out', '🥪', 'food', 3, 13],
  ['Doughnuts', '🍩', 'food', 5, 6],
  ['Tacos', '🌮', 'food', 7, 12],
  ['Paperback', '📚', 'shopping', 14, 16],
  ['Vinyl record', '💿', 'shopping', 21, 30],
  ['Gadget', '🎧', 'shopping', 60, 120],
  ['Stationery', '🖋️', 'shopping', 14, 12],
  ['Kitchen gear', '🍳', 'shopping', 30, 45],
  ['Thrift find', '🧥', 'shopping', 10, 20],
  ['Video game', '🎮', 'entertainment', 30, 60],
  ['Game coins', '💎', 'entertainment', 3, 5],
  ['Film rental', '🍿', 'entertainment', 7, 6],
  ['Karaoke', '🎤', 'entertainment', 21, 25],
  ['Bowling', '🎳', 'entertainment', 14, 20],
  ['Board game', '🎲', 'entertainment', 30, 40],
  ['Trading cards', '🃏', 'entertainment', 5, 7],
  ['Scooter ride', '🛴', 'travel', 3, 6],
  ['Day trip', '🚆', 'travel', 30, 70],
  ['Hotel night', '🏨', 'travel', 60, 140],
  ['City parking', '🚗', 'travel', 5, 15],
  ['Seat upgrade', '💺', 'travel', 60, 55],
  ['Houseplant', '🪴', 'lifestyle', 21, 20],
  ['Scented candle', '🕯️', 'lifestyle', 14, 18],
  ['Manicure', '💅', 'lifestyle', 21, 40],
  ['Dog toy', '🐕', 'lifestyle', 14, 11],
  ['Yarn', '🧶', 'lifestyle', 10, 14],
  ['Car wash', '🧽', 'lifestyle', 14, 15],
  ['Craft beer', '🍺', 'health', 4, 9],
  ['Bottle of wine', '🍷', 'health', 7, 16],
  ['Chocolate bar', '🍫', 'health', 2, 3],
  ['Cocktails', '🍸', 'health', 14, 30],
  ['Massage', '💆', 'health', 30, 75],
  ['ATM fee', '🏧', 'finance', 7, 3.5],
  ['Stock tip', '📈', 'finance', 30, 100],
  ['Sports bet', '🏇', 'finance', 7, 20],
];

const NAMED_ENTRIES = ROWS.map(([name, emoji, category, days, dollars]) => ({
  name,
  emoji,
  category,
  days,
  dollars,
}));

export const NOTES: readonly string[] = [
  "Friend's birthday",
  'Long day at work',
  'It was on sale',
  'Family in town',
  'Celebrating good news 🎉',
  'Rainy afternoon',
  'Everyone else was going',
];

/** Repeats the catalog, with numbered names, if `entryCount` exceeds its length. */
export function getCatalogEntries(entryCount: number): CatalogEntry[] {
  const entries = [...NAMED_ENTRIES];
  for (let copyNumber = 2; entries.length < entryCount; copyNumber += 1) {
    entries.push(
      ...NAMED_ENTRIES.map(entry => ({
        ...entry,
        name: `${entry.name} ${copyNumber}`,
      })),
    );
  }
  return entries.slice(0, entryCount);
}
