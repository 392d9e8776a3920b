import {
  createRandom,
  pickElement,
  type Random,
} from '../../dev/samples/createRandom';
import { FakeWatch } from '../../dev/watch/FakeWatch';
import {
  MS_PER_MINUTE,
  MS_PER_SECOND,
  SECONDS_PER_HOUR,
} from '../../src/engine/timeUnits';
import { SimulatedUser } from './SimulatedUser';
import { startTestApp } from './TestApp';
import { UnreliableWatchLink } from './UnreliableWatchLink';

const EVENT_COUNT = 80;
const TIME_STEPS_MS = [
  50,
  2 * MS_PER_SECOND,
  MS_PER_MINUTE,
  15 * MS_PER_MINUTE,
];

/** One direction of the link. Messages stay in flight until an event picks them. */
function createChannel(random: Random, deliverJson: (json: string) => void) {
  const inFlight: string[] = [];
  return {
    sendJson: (json: string) => inFlight.push(json),
    deliverAll: () => inFlight.splice(0).forEach(deliverJson),
    /** Picks a message out of order, and drops it, delivers it, or delivers it and keeps a copy. */
    transmitOne() {
      if (inFlight.length === 0) {
        return;
      }
      const [json] = inFlight.splice(Math.floor(random(0, inFlight.length)), 1);
      const outcome = pickElement(random, [
        'drop',
        'deliver',
        'deliver',
        'repeat',
      ]);
      if (outcome === 'repeat') {
        inFlight.push(json);
      }
      if (outcome !== 'drop') {
        deliverJson(json);
      }
    },
  };
}

/** Runs random presses and faults on a watch and the real runtime, then lets the two converge. */
export async function runWatchSimulation(seed: number) {
  const random = createRandom(seed);
  let isFaulty = false;
  let isPhoneRunning = true;
  const link = new UnreliableWatchLink(() => isFaulty && random(0, 1) < 0.15);
  const app = await startTestApp({ watch: link });
  const { billing, clock, storage } = app.services;
  const toPhone = createChannel(random, json => link.receiveMessage(json));
  const watch = new FakeWatch(clock, toPhone.sendJson);
  const toWatch = createChannel(random, json =>
    watch.dispatchAction({ type: 'receiveSnapshot', json }),
  );
  const user = new SimulatedUser(app, watch, random);

  link.subscribeToSnapshots(toWatch.sendJson);
  billing.setTier('pro');
  const itemIds = [
    await app.addItem({ cooldownSeconds: SECONDS_PER_HOUR }),
    await app.addItem({ cooldownSeconds: 2 * SECONDS_PER_HOUR }),
  ];
  toWatch.deliverAll();

  function killPhone() {
    app.runtime.stop();
    isPhoneRunning = false;
  }

  async function openPhone() {
    storage.clearFailures();
    if (!isPhoneRunning) {
      isPhoneRunning = true;
      await app.restart();
    }
  }

  async function exchangeEverything() {
    watch.resendMessages();
    toPhone.deliverAll();
    await app.advanceTime(MS_PER_MINUTE);
    toWatch.sendJson(link.state.snapshot!);
    toWatch.deliverAll();
    watch.dispatchAction({ type: 'dismiss' });
  }

  const weightedEvents: [weight: number, runEvent: () => unknown][] = [
    [12, () => user.pressWatchButton()],
    [5, toPhone.transmitOne],
    [5, toWatch.transmitOne],
    [1, () => watch.resendMessages()],
    [1, () => watch.restartApp()],
    [1, killPhone],
    [2, openPhone],
    [
      1,
      () =>
        storage.failWrite(
          pickElement(random, [1, 2]),
          pickElement(random, ['throw', 'drop', 'truncate'] as const),
        ),
    ],
    [
      2,
      () =>
        openPhone().then(() =>
          user.logUseOnPhone(pickElement(random, itemIds)),
        ),
    ],
    [1, () => openPhone().then(() => user.answerHeldUseOnPhone())],
  ];
  const events = weightedEvents.flatMap(([weight, runEvent]) =>
    Array(weight).fill(runEvent),
  );

  isFaulty = true;
  for (let index = 0; index < EVENT_COUNT; index += 1) {
    const { deliveryCount } = link.state;
    clock.advanceTimeSilently(pickElement(random, TIME_STEPS_MS));
    await pickElement(random, events)();
    if (link.state.deliveryCount > deliveryCount) {
      await app.runtime.reconcile();
    }
  }

  isFaulty = false;
  await openPhone();
  await exchangeEverything();
  // Bounded, so that a warning that never closes fails the assertions and does not hang.
  for (
    let round = 0;
    round < EVENT_COUNT && watch.getScreen().name === 'heldWarning';
    round += 1
  ) {
    user.pressWatchButton();
    await exchangeEverything();
  }
  app.stop();
  return { app, watch, user };
}
