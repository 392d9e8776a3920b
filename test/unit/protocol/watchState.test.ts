import { applyAction } from '../../../dev/watch/core/applyAction';
import { resolveScreen } from '../../../dev/watch/core/resolveScreen';
import { listMessagesToResend } from '../../../dev/watch/core/watchQueue';
import {
  restoreState,
  type WatchRow,
  type WatchState,
} from '../../../dev/watch/core/watchState';
import {
  buildSnapshotJson,
  FIXTURE_DEFAULTS,
  readFixture,
  type Fields,
} from '../../support/protocolFixtures';

function describeRow({ item, countdown, delivery }: WatchRow) {
  const description = `${item.id} ${countdown?.shortText ?? 'Ready'}`;
  return delivery === 'delivered' ? description : `${description} ${delivery}`;
}

function describeScreen({ item, countdown, rows, ...fields }: Fields) {
  return {
    ...fields,
    itemId: (item ?? countdown?.item)?.id,
    timeLeft: countdown?.shortText,
    rows: rows?.map(describeRow),
  };
}

function applyStep(
  state: WatchState,
  { action, snapshot, itemId, useId }: Fields,
  now: number,
): ReturnType<typeof applyAction> {
  if (action === undefined) {
    return { state };
  }
  if (action === 'restart') {
    return { state: restoreState(structuredClone(state.queue)) };
  }
  const json = snapshot && buildSnapshotJson(snapshot, now);
  return applyAction(state, { type: action, json, itemId, useId }, now);
}

describe.each(['list', 'use', 'queue', 'undo', 'held'])('%s', fixtureName => {
  test.each(readFixture(`watch/${fixtureName}`))('$name', ({ steps }) => {
    let state = restoreState();
    let now = FIXTURE_DEFAULTS.startsAt;
    for (const step of steps) {
      now = step.at ?? now;

      const transition = applyStep(state, step, now);
      state = transition.state;

      const resends = listMessagesToResend(state.queue).map(
        ({ type, id }) => `${type} ${id}`,
      );
      expect({
        ...step,
        sends: transition.messageToSend,
        screen: step.screen && describeScreen(resolveScreen(state, now)),
        resends: step.resends && resends,
      }).toEqual(step);
    }
  });
});
