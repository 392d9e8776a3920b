import {
  createContext,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsForeground } from '../../hooks/useIsForeground';
import { SetNoticeContext, type Notice } from '../../hooks/useNotice';
import { usePreferences } from '../../hooks/usePreferences';

const NOTICE_TIMEOUT_MS = 8000;

export const CurrentNoticeContext = createContext<Notice | null>(null);

export function NoticeProvider({ children }: PropsWithChildren): ReactElement {
  const [notice, setNotice] = useState<Notice | null>(null);
  const { isScreenReaderEnabled } = usePreferences();
  const isForeground = useIsForeground();
  useAnnouncement(notice?.message);

  useEffect(() => {
    if (notice === null || isScreenReaderEnabled || !isForeground) {
      return undefined;
    }
    const timer = setTimeout(() => setNotice(null), NOTICE_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [notice, isScreenReaderEnabled, isForeground]);

  return (
    <SetNoticeContext value={setNotice}>
      <CurrentNoticeContext value={notice}>{children}</CurrentNoticeContext>
    </SetNoticeContext>
  );
}
