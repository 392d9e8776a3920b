import { useEffect, useMemo, type ReactElement } from 'react';
import { findHistoryEntry } from '../../engine/history';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useLastDefined } from '../../hooks/useLastDefined';
import type { RootScreenProps } from '../../navigation/types';
import { selectItemState } from '../../store/selectors/itemSelectors';
import { EditLogSheet } from './components/EditLogSheet';

export function EditLogScreen({
  route,
  navigation,
}: RootScreenProps<'EditLog'>): ReactElement | null {
  const { itemId, logId } = route.params;
  const itemState = useAppSelector(state => selectItemState(state, itemId));
  const liveEntry = useMemo(
    () => itemState && findHistoryEntry(itemState, logId),
    [itemState, logId],
  );
  const entry = useLastDefined(liveEntry);

  // Sync can delete the log between the tap and the first render.
  useEffect(() => {
    if (entry === undefined) {
      navigation.goBack();
    }
  }, [entry, navigation]);

  return entry ? (
    <EditLogSheet entry={entry} isDeleted={liveEntry === undefined} />
  ) : null;
}
