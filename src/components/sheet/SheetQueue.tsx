import {
  createContext,
  useId,
  useLayoutEffect,
  useState,
  useSyncExternalStore,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { useRequiredContext } from '../../hooks/useRequiredContext';
import {
  createValueStore,
  type ValueStore,
} from '../../utils/createValueStore';

type SheetIds = readonly string[];

const SheetQueueContext = createContext<ValueStore<SheetIds> | null>(null);

/**
 * An iOS view controller presents one modal at a time and drops any other, so sibling
 * sheets show in turn. The app has one queue, and each sheet has one for its children.
 */
export function SheetQueue({ children }: PropsWithChildren): ReactElement {
  const [queue] = useState(() => createValueStore<SheetIds>([]));
  return <SheetQueueContext value={queue}>{children}</SheetQueueContext>;
}

/** Enqueues itself while it is mounted, and renders its children once it is first. */
export function SheetQueueEntry({
  children,
}: PropsWithChildren): ReactElement | null {
  const sheetId = useId();
  const queue = useRequiredContext(SheetQueueContext, 'SheetQueue');
  useLayoutEffect(() => {
    queue.setValue([...queue.getValue(), sheetId]);
    return () => queue.setValue(queue.getValue().filter(id => id !== sheetId));
  }, [queue, sheetId]);
  const isFirst = useSyncExternalStore(
    queue.subscribe,
    () => queue.getValue()[0] === sheetId,
  );
  return isFirst ? <SheetQueue>{children}</SheetQueue> : null;
}

export function useIsCoveredBySheet(): boolean {
  const queue = useRequiredContext(SheetQueueContext, 'SheetQueue');
  return useSyncExternalStore(
    queue.subscribe,
    () => queue.getValue().length > 0,
  );
}
