import { useWindowDimensions } from 'react-native';
import { usePreferences } from './usePreferences';

const WIDE_MIN_WIDTH = 720;
const SHORT_MAX_HEIGHT = 480;
const LARGE_TEXT_MIN_FONT_SCALE = 1.3;

interface Layout {
  /** Tabs become a rail, columns stand side by side and sheets become dialogs. */
  readonly isWide: boolean;
  /** A phone on its side: sheets shrink their pictures and put their buttons in one row. */
  readonly isShortLandscape: boolean;
  /** Rows stack. */
  readonly isLargeText: boolean;
}

export function useLayout(): Layout {
  const { width, height } = useWindowDimensions();
  const { fontScale } = usePreferences();
  return {
    isWide: width >= WIDE_MIN_WIDTH,
    isShortLandscape: height <= SHORT_MAX_HEIGHT && width > height,
    isLargeText: fontScale >= LARGE_TEXT_MIN_FONT_SCALE,
  };
}
