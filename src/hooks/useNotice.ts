import { createContext } from 'react';
import type { ValueStore } from '../utils/createValueStore';
import { useRequiredContext } from './useRequiredContext';

export interface Notice {
  readonly message: string;
  /** Adds an Undo button. It can be pressed after the calling screen has closed. */
  onUndo?(): void;
}

export const NoticeContext = createContext<ValueStore<Notice | null> | null>(
  null,
);

/** Returns `showNotice`, which replaces the content of the app's one snackbar. */
export function useNotice(): (notice: Notice) => void {
  return useRequiredContext(NoticeContext, 'NoticeProvider').setValue;
}
