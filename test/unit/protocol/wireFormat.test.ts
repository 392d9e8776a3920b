import { parseSnapshot } from '../../../dev/watch/core/parseSnapshot';
import { parseWatchMessage } from '../../../src/engine/watch/messages';
import { serializeSnapshot } from '../../../src/engine/watch/snapshot';
import {
  readFixture,
  readFixtureText,
  type Fields,
} from '../../support/protocolFixtures';

const exampleSnapshot = readFixture<Fields>('examples/snapshot');

test('the phone writes the example snapshot', () => {
  const { generatedAt, tier, items, answers } = exampleSnapshot;
  const [cooling, ready] = items.map(({ id, name, emoji, ...countdown }) => ({
    item: { id, name, emoji },
    ...countdown,
  }));
  const sections = { cooling: [cooling], ready: [ready] };

  const json = serializeSnapshot({ sections, tier, answers }, generatedAt);

  expect(JSON.parse(json)).toEqual(exampleSnapshot);
});

test('the watch reads the example snapshot', () => {
  expect(parseSnapshot(readFixtureText('examples/snapshot'))).toEqual({
    ...exampleSnapshot,
    tier: undefined,
  });
});

test.each(['use', 'undo'])('the phone reads the example %s', name => {
  const json = readFixtureText(`examples/${name}`);

  expect(parseWatchMessage(json)).toEqual(JSON.parse(json));
});

test.each(readFixture('parsing'))(
  '$name: isAccepted=$isAccepted',
  ({ example, find, replacement, isAccepted }) => {
    const originalJson = readFixtureText(`examples/${example}`);
    const json = originalJson.replace(find, replacement);

    const parsed =
      example === 'snapshot' ? parseSnapshot(json) : parseWatchMessage(json);

    expect(json).not.toBe(originalJson);
    expect(parsed !== null).toBe(isAccepted);
  },
);
