import { createContext } from 'react';
import { useRequiredContext } from './useRequiredContext';

export interface Notice {
  readonly message: string;
  /** Adds an Undo button. It can be pressed after the calling screen has closed. */
  onUndo?(): void;
}

export const SetNoticeContext = createContext<
  ((notice: Notice | null) => void) | null
>(null);

/** Returns `showNotice`, which replaces the content of the app's one snackbar. */
export function useNotice(): (notice: Notice) => void {
  return useRequiredContext(SetNoticeContext, 'NoticeProvider');
}
