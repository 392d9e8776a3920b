import { useWindowDimensions } from 'react-native';
import { usePreferences } from './usePreferences';

const WIDE_MIN_WIDTH = 720;
const LARGE_TEXT_MIN_FONT_SCALE = 1.3;

interface Layout {
  /** Tabs become a rail, columns stand side by side and sheets become dialogs. */
  readonly isWide: boolean;
  /** Rows stack. */
  readonly isLargeText: boolean;
}

export function useLayout(): Layout {
  const { width } = useWindowDimensions();
  const { fontScale } = usePreferences();
  return {
    isWide: width >= WIDE_MIN_WIDTH,
    isLargeText: fontScale >= LARGE_TEXT_MIN_FONT_SCALE,
  };
}
