import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { NoticeSnackbar } from './NoticeSnackbar';

/** Separate from `Screen`, so that a change of focus renders nothing else. */
export function ScreenNotice(): ReactElement | null {
  return useIsFocused() ? <NoticeSnackbar /> : null;
}
