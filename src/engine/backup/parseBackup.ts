import * as v from 'valibot';
import type { RecordSet } from '../records';
import {
  itemSchema,
  logSchema,
  termsSchema,
  timestampSchema,
} from '../recordSchemas';
import {
  BACKUP_FORMAT_NAME,
  BACKUP_FORMAT_VERSION,
  BackupError,
  type Backup,
  type BackupErrorCode,
} from './backupFormat';

const RECORDS_PER_PROGRESS_STEP = 1000;
/** UTF-16 that is decoded as UTF-8 has a NUL between its ASCII characters. */
const UTF16_FORMAT_NAME = [...BACKUP_FORMAT_NAME].join('\0');
/** Records hold no arrays, so only the document's last list is followed by a brace. */
const DOCUMENT_END = /\]\s*\}/;

const headerSchema = v.object({ format: v.literal(BACKUP_FORMAT_NAME) });

const newerHeaderSchema = v.object({
  formatVersion: v.pipe(v.number(), v.gtValue(BACKUP_FORMAT_VERSION)),
});

const documentSchema = v.object({
  formatVersion: v.literal(BACKUP_FORMAT_VERSION),
  createdAt: timestampSchema,
  items: v.array(v.unknown()),
  terms: v.array(v.unknown()),
  logs: v.array(v.unknown()),
});

/** `itemSchema` allows a tombstone and its empty name, which a backup never holds. */
const liveItemSchema = v.object({
  ...itemSchema.entries,
  name: v.pipe(itemSchema.entries.name, v.regex(/\S/)),
  deleted: v.literal(false),
});

function diagnoseInvalidJson(text: string): BackupErrorCode {
  if (text.includes(UTF16_FORMAT_NAME)) {
    return 'wrongEncoding';
  }
  if (!text.includes(`"${BACKUP_FORMAT_NAME}"`)) {
    return 'notBackup';
  }
  return DOCUMENT_END.test(text) ? 'malformed' : 'truncated';
}

function parseJson(text: string): unknown {
  // `trim` also removes a byte-order mark.
  const json = text.trim();
  if (json === '') {
    throw new BackupError('empty');
  }
  try {
    return JSON.parse(json);
  } catch {
    throw new BackupError(diagnoseInvalidJson(json));
  }
}

function parseDocument(text: string): v.InferOutput<typeof documentSchema> {
  const value = parseJson(text);
  if (!v.is(headerSchema, value)) {
    throw new BackupError('notBackup');
  }
  if (v.is(newerHeaderSchema, value)) {
    throw new BackupError('newerVersion');
  }
  const result = v.safeParse(documentSchema, value);
  if (!result.success) {
    throw new BackupError('invalidValue', v.getDotPath(result.issues[0]));
  }
  return result.output;
}

/** A record without its item, or an item without terms, would be stored but never shown. */
function assertReferences(records: RecordSet): void {
  const itemIds = new Set(records.items.map(item => item.id));
  for (const list of ['terms', 'logs'] as const) {
    const index = records[list].findIndex(({ itemId }) => !itemIds.has(itemId));
    if (index !== -1) {
      throw new BackupError('invalidValue', `${list}[${index}].itemId`);
    }
  }
  const idsWithTerms = new Set(records.terms.map(terms => terms.itemId));
  const index = records.items.findIndex(item => !idsWithTerms.has(item.id));
  if (index !== -1) {
    throw new BackupError('invalidValue', `items[${index}].id`);
  }
}

/**
 * Validates all of `text` or rejects with `BackupError`. Awaits `reportProgress`, with a
 * fraction from 0 to 1, so that the caller can let the screen draw.
 */
export async function parseBackup(
  text: string,
  reportProgress: (fraction: number) => Promise<void>,
): Promise<Backup> {
  const document = parseDocument(text);
  const recordCount =
    document.items.length + document.terms.length + document.logs.length;
  let parsedCount = 0;

  async function parseRecords<Fields extends { id: string }>(
    list: keyof RecordSet,
    schema: v.GenericSchema<unknown, Fields>,
  ): Promise<(Fields & { dirty: boolean })[]> {
    const recordsById = new Map<string, Fields & { dirty: boolean }>();
    for (const [index, value] of document[list].entries()) {
      const result = v.safeParse(schema, value);
      if (!result.success || recordsById.has(result.output.id)) {
        const field = (result.issues && v.getDotPath(result.issues[0])) ?? 'id';
        throw new BackupError('invalidValue', `${list}[${index}].${field}`);
      }
      recordsById.set(result.output.id, { ...result.output, dirty: true });
      parsedCount += 1;
      if (parsedCount % RECORDS_PER_PROGRESS_STEP === 0) {
        await reportProgress(parsedCount / recordCount);
      }
    }
    return [...recordsById.values()];
  }

  const backup: Backup = {
    createdAt: document.createdAt,
    items: await parseRecords('items', liveItemSchema),
    terms: await parseRecords('terms', termsSchema),
    logs: await parseRecords('logs', logSchema),
  };
  assertReferences(backup);
  return backup;
}
