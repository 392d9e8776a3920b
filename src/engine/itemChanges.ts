import * as v from 'valibot';
import { createLedger, getNextVersion, upsertRecords } from './ledger';
import { toLogTombstone } from './logChanges';
import type { Item, ItemInput, Ledger, Terms, Timestamp } from './records';
import { itemSchema, termsSchema } from './recordSchemas';
import { replayLedger } from './replay';

type NewItem = ItemInput & Pick<Item, 'currency' | 'templateId'>;
export type ItemChanges = Partial<ItemInput & Pick<Item, 'currency'>>;

function createItemRecord(fields: Omit<Item, 'dirty'>): Item {
  return { ...v.parse(itemSchema, fields), dirty: true };
}

function createTermsRecord(fields: Omit<Terms, 'dirty' | 'updatedAt'>): Terms {
  return {
    ...v.parse(termsSchema, { ...fields, updatedAt: fields.writtenAt }),
    dirty: true,
  };
}

export function createItemLedger(
  input: NewItem,
  now: Timestamp,
  createId: () => string,
): Ledger {
  const itemId = createId();
  return upsertRecords(createLedger(itemId), {
    item: createItemRecord({
      ...input,
      id: itemId,
      createdAt: now,
      updatedAt: now,
      deleted: false,
    }),
    // Dated 0, so that they also govern uses logged for a time before the item existed.
    terms: [
      createTermsRecord({
        ...input,
        id: createId(),
        itemId,
        at: 0,
        writtenAt: now,
      }),
    ],
  });
}

/** Writes the item and new terms only where they differ, so an edit outranks as little as possible. */
export function applyItemEdit(
  ledger: Ledger,
  changes: ItemChanges,
  now: Timestamp,
  createId: () => string,
): Ledger {
  const state = replayLedger(ledger, now);
  if (state === null) {
    return ledger;
  }
  const { item } = state;
  const {
    name = item.name,
    emoji = item.emoji,
    category = item.category,
    currency = item.currency,
    cooldownSeconds = state.cooldownSeconds,
    costPerUse = state.costPerUse,
  } = changes;
  const version = getNextVersion(ledger, now);
  let edited = ledger;

  if (
    name !== item.name ||
    emoji !== item.emoji ||
    category !== item.category ||
    currency !== item.currency
  ) {
    edited = upsertRecords(edited, {
      item: createItemRecord({
        ...item,
        name,
        emoji,
        category,
        currency,
        updatedAt: version,
      }),
    });
  }
  if (
    cooldownSeconds !== state.cooldownSeconds ||
    costPerUse !== state.costPerUse
  ) {
    const terms = createTermsRecord({
      id: createId(),
      itemId: item.id,
      at: now,
      cooldownSeconds,
      costPerUse,
      writtenAt: version,
    });
    edited = upsertRecords(edited, { terms: [terms] });
  }
  return edited;
}

/** Tombstones the item and its logs, including logs that arrived after an earlier deletion. */
export function applyItemDeletion(ledger: Ledger, now: Timestamp): Ledger {
  const { item } = ledger;
  const updatedAt = getNextVersion(ledger, now);
  return upsertRecords(ledger, {
    item:
      item === null || item.deleted
        ? item
        : createItemRecord({
            ...item,
            name: '',
            emoji: '',
            category: 'other',
            templateId: null,
            updatedAt,
            deleted: true,
          }),
    logs: ledger.logs
      .filter(log => !log.deleted)
      .map(log => toLogTombstone(log, updatedAt)),
  });
}
