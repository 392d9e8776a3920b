import type { Category } from '../engine/records';
import type { IconName } from './Icon';

export const CATEGORY_ICONS: Readonly<Record<Category, IconName>> = {
  travel: 'airplane',
  shopping: 'shopping-outline',
  food: 'silverware-fork-knife',
  entertainment: 'ticket-outline',
  lifestyle: 'flower-tulip-outline',
  health: 'heart-pulse',
  finance: 'wallet-outline',
  other: 'shape-outline',
};
