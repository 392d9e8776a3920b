import {
  createContext,
  useId,
  useLayoutEffect,
  useMemo,
  useState,
  type Dispatch,
  type PropsWithChildren,
  type ReactElement,
  type SetStateAction,
} from 'react';
import { useRequiredContext } from '../../hooks/useRequiredContext';

interface QueueState {
  readonly sheetIds: readonly string[];
  readonly setSheetIds: Dispatch<SetStateAction<readonly string[]>>;
}

const SheetQueueContext = createContext<QueueState | null>(null);

/**
 * An iOS view controller presents one modal at a time and drops any other, so sibling
 * sheets show in turn. The app has one queue, and each sheet has one for its children.
 */
export function SheetQueue({ children }: PropsWithChildren): ReactElement {
  const [sheetIds, setSheetIds] = useState<readonly string[]>([]);
  const queue = useMemo(() => ({ sheetIds, setSheetIds }), [sheetIds]);
  return <SheetQueueContext value={queue}>{children}</SheetQueueContext>;
}

/** Enqueues the calling sheet while it is mounted. */
export function useIsFirstInQueue(): boolean {
  const sheetId = useId();
  const { sheetIds, setSheetIds } = useRequiredContext(
    SheetQueueContext,
    'SheetQueue',
  );
  useLayoutEffect(() => {
    setSheetIds(ids => [...ids, sheetId]);
    return () => setSheetIds(ids => ids.filter(id => id !== sheetId));
  }, [sheetId, setSheetIds]);
  return sheetIds[0] === sheetId;
}

export function useIsCoveredBySheet(): boolean {
  return (
    useRequiredContext(SheetQueueContext, 'SheetQueue').sheetIds.length > 0
  );
}
