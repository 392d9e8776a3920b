import type { ItemInput } from '../../src/engine/records';
import { SECONDS_PER_DAY } from '../../src/engine/timeUnits';

export const TAKEOUT: ItemInput = {
  name: 'Takeout',
  emoji: '🍜',
  category: 'food',
  cooldownSeconds: 7 * SECONDS_PER_DAY,
  costPerUse: 2500,
};
