import {
  useEffect,
  useState,
  useSyncExternalStore,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsForeground } from '../../hooks/useIsForeground';
import { NoticeContext, type Notice } from '../../hooks/useNotice';
import { usePreferences } from '../../hooks/usePreferences';
import { createValueStore } from '../../utils/createValueStore';

const NOTICE_TIMEOUT_MS = 8000;

export function NoticeProvider({ children }: PropsWithChildren): ReactElement {
  const [store] = useState(() => createValueStore<Notice | null>(null));
  const notice = useSyncExternalStore(store.subscribe, store.getValue);
  const { isScreenReaderEnabled } = usePreferences();
  const isForeground = useIsForeground();
  useAnnouncement(notice?.message);

  useEffect(() => {
    if (notice === null || isScreenReaderEnabled || !isForeground) {
      return undefined;
    }
    const timer = setTimeout(() => store.setValue(null), NOTICE_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [notice, isScreenReaderEnabled, isForeground, store]);

  return <NoticeContext value={store}>{children}</NoticeContext>;
}
