import { useCallback, useState } from 'react';
import { DEFAULT_COOLDOWN_SECONDS } from '../../engine/input/cooldownLength';
import { parseName, type NameResult } from '../../engine/input/parseText';
import type { Category, ItemInput } from '../../engine/records';
import type { ItemState } from '../../engine/replay';
import { useCostInput, type CostInput } from '../../hooks/useCostInput';
import { useCooldownInput, type CooldownInput } from './useCooldownInput';

const DEFAULT_CATEGORY: Category = 'shopping';

const CATEGORY_EMOJI: Readonly<Record<Category, string>> = {
  travel: '✈️',
  shopping: '🛍️',
  food: '🍜',
  entertainment: '🎬',
  lifestyle: '🪴',
  health: '💊',
  finance: '💳',
  other: '⏳',
};

type Identity = Pick<ItemInput, 'name' | 'emoji' | 'category'>;

export interface ItemFields extends Identity {
  readonly nameResult: NameResult;
  readonly cooldown: CooldownInput;
  readonly cost: CostInput;
  /** Null while any field is invalid. */
  readonly input: ItemInput | null;
  readonly isCostChanged: boolean;
  readonly hasChanges: boolean;
  updateFields(changes: Partial<Identity>): void;
}

/**
 * Holds only what the user edited. Every other field follows `itemState`, so saving
 * cannot revert a change that sync delivered while the form was open.
 */
export function useItemFields(
  itemState: ItemState | undefined,
  currency: string,
): ItemFields {
  const item = itemState?.item;
  const storedSeconds = itemState?.cooldownSeconds ?? DEFAULT_COOLDOWN_SECONDS;
  const storedCost = itemState?.costPerUse ?? null;
  const [edits, setEdits] = useState<Partial<Identity>>({});
  const updateFields = useCallback(
    (changes: Partial<Identity>) =>
      setEdits(current => ({ ...current, ...changes })),
    [],
  );
  const cost = useCostInput(currency, storedCost);
  const cooldown = useCooldownInput(storedSeconds, cost.format);

  const storedName = item?.name ?? '';
  const name = edits.name ?? storedName;
  const category = edits.category ?? item?.category ?? DEFAULT_CATEGORY;
  const defaultEmoji = item?.emoji ?? CATEGORY_EMOJI[category];
  const emoji = edits.emoji ?? defaultEmoji;
  const nameResult = parseName(name);

  const isCostChanged = cost.result.isValid
    ? cost.result.value !== storedCost
    : cost.text !== '';
  const isCooldownChanged =
    !cooldown.result.isValid || cooldown.result.value !== storedSeconds;
  const isCategoryChanged = item !== undefined && category !== item.category;

  return {
    name,
    emoji,
    category,
    nameResult,
    cooldown,
    cost,
    input:
      nameResult.isValid && cooldown.result.isValid && cost.result.isValid
        ? {
            name: nameResult.value,
            emoji,
            category,
            cooldownSeconds: cooldown.result.value,
            costPerUse: cost.result.value,
          }
        : null,
    isCostChanged,
    hasChanges:
      name.trim() !== storedName ||
      emoji !== defaultEmoji ||
      isCategoryChanged ||
      isCooldownChanged ||
      isCostChanged,
    updateFields,
  };
}
