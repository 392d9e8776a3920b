import { useCallback, useSyncExternalStore } from 'react';
import type { StatefulFake } from '../fakes/StatefulFake';

export function useFakeState<State extends object>(
  fake: StatefulFake<State>,
): Readonly<State> {
  const subscribe = useCallback(
    (listener: () => void) => fake.subscribeToState(listener),
    [fake],
  );
  return useSyncExternalStore(subscribe, () => fake.state);
}
