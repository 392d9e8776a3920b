import { readFileSync } from 'node:fs';
import path from 'node:path';

// Reads test/fixtures/protocol, which the Swift and Kotlin tests share.

const DIRECTORY = path.join(__dirname, '../fixtures/protocol');
const TIME_PATTERN = /^\d{4}-\d\d-\d\dT[\d:]{8}Z$/;

export type Fields = Record<string, any>;

export function readFixtureText(name: string) {
  return readFileSync(path.join(DIRECTORY, `${name}.json`), 'utf8');
}

/** Converts each ISO 8601 time to epoch milliseconds. */
export function readFixture<Value = Fields[]>(name: string): Value {
  return JSON.parse(readFixtureText(name), (_key, value) =>
    typeof value === 'string' && TIME_PATTERN.test(value)
      ? Date.parse(value)
      : value,
  );
}

export const FIXTURE_DEFAULTS = readFixture<Fields>('defaults');

/** Completes `overrides` and its items from defaults.json. */
export function buildSnapshotJson(overrides: Fields, now: number) {
  return JSON.stringify({
    ...FIXTURE_DEFAULTS.snapshot,
    generatedAt: now,
    ...overrides,
    items: overrides.items.map(item => ({ ...FIXTURE_DEFAULTS.item, ...item })),
  });
}
