import { parseSnapshot } from '../../../dev/watch/core/parseSnapshot';
import {
  resolveWidgetState,
  type WidgetState,
} from '../../../dev/widgets/resolveWidgetState';
import { buildSnapshotJson, readFixture } from '../../support/protocolFixtures';

function describeState(state: WidgetState) {
  return state.name === 'cooling'
    ? state.countdowns
        .map(({ item, shortText }) => `${item.id} ${shortText}`)
        .join(', ')
    : state.name;
}

test.each(readFixture('widgets'))('$name', ({ snapshot, checks }) => {
  const parsed = parseSnapshot(
    snapshot ? buildSnapshotJson(snapshot, 0) : null,
  );

  const states = checks.map(({ at }) =>
    describeState(resolveWidgetState(parsed, at)),
  );

  expect(states).toEqual(checks.map(({ state }) => state));
});
