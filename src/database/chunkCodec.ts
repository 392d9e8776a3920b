import * as v from 'valibot';
import type { Ledger, UsageLog } from '../engine/records';
import { itemSchema, termsSchema } from '../engine/recordSchemas';

export const LOGS_PER_PAGE = 128;

export type LedgerHead = Pick<Ledger, 'item' | 'terms' | 'restoredAt'>;

type Flag = 0 | 1;

/** `writtenAt` and `updatedAt` are deltas, which are almost always 0. */
type LogTuple = [
  id: string,
  usedAt: number,
  isBroken: Flag,
  plannedCost: number,
  actualCost: number,
  note: string | null,
  remainingSecondsAtUse: number,
  writtenAfterUse: number,
  updatedAfterWrite: number,
  deleted: Flag,
  dirty: Flag,
];
const LOG_TUPLE_LENGTH: LogTuple['length'] = 11;

const headSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({
    item: v.nullable(v.object({ ...itemSchema.entries, dirty: v.boolean() })),
    terms: v.array(v.object({ ...termsSchema.entries, dirty: v.boolean() })),
    restoredAt: v.number(),
  }),
);

// Checks the shape only. Logs are validated before they are written, and
// validating every field again would multiply the launch time.
const pageSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.custom<LogTuple[]>(
    rows =>
      Array.isArray(rows) &&
      rows.every(row => Array.isArray(row) && row.length === LOG_TUPLE_LENGTH),
  ),
);

export function encodeHead({ item, terms, restoredAt }: LedgerHead): string {
  return JSON.stringify({ item, terms, restoredAt });
}

/** Returns null if `json` is missing or corrupt. */
export function decodeHead(json: string | null): LedgerHead | null {
  const result = v.safeParse(headSchema, json);
  return result.success ? result.output : null;
}

function encodeLog(log: UsageLog): LogTuple {
  return [
    log.id,
    log.usedAt,
    log.kind === 'broken' ? 1 : 0,
    log.plannedCost,
    log.actualCost,
    log.note,
    log.remainingSecondsAtUse,
    log.writtenAt - log.usedAt,
    log.updatedAt - log.writtenAt,
    log.deleted ? 1 : 0,
    log.dirty ? 1 : 0,
  ];
}

function decodeLog(tuple: LogTuple, itemId: string): UsageLog {
  const [
    id,
    usedAt,
    isBroken,
    plannedCost,
    actualCost,
    note,
    remainingSecondsAtUse,
    writtenAfterUse,
    updatedAfterWrite,
    deleted,
    dirty,
  ] = tuple;
  return {
    id,
    itemId,
    usedAt,
    kind: isBroken ? 'broken' : 'kept',
    plannedCost,
    actualCost,
    note,
    remainingSecondsAtUse,
    writtenAt: usedAt + writtenAfterUse,
    updatedAt: usedAt + writtenAfterUse + updatedAfterWrite,
    deleted: deleted === 1,
    dirty: dirty === 1,
  };
}

export function encodePage(logs: readonly UsageLog[]): string {
  return JSON.stringify(logs.map(encodeLog));
}

/** Returns null if `json` is missing or corrupt. */
export function decodePage(
  json: string | null,
  itemId: string,
): UsageLog[] | null {
  const result = v.safeParse(pageSchema, json);
  return result.success
    ? result.output.map(tuple => decodeLog(tuple, itemId))
    : null;
}
