import { useWindowDimensions } from 'react-native';
import { useLayout } from '../../../hooks/useLayout';
import { usePreferences } from '../../../hooks/usePreferences';

/**
 * `compact` has a smaller gauge and badge, and `narrow` also omits the end time.
 * `stacked` puts each part on its own line.
 */
export type RowLayout = 'regular' | 'compact' | 'narrow' | 'stacked';

/** The window widths, at the default text size, from which each layout fits. */
const ONE_COLUMN_MIN_WIDTHS = { regular: 384, compact: 360 };
const TWO_COLUMN_MIN_WIDTHS = { regular: 880, compact: 820 };

export function useRowLayout(): RowLayout {
  const { isLargeText, isWide } = useLayout();
  const { fontScale } = usePreferences();
  const { width } = useWindowDimensions();
  if (isLargeText) {
    return 'stacked';
  }
  const minWidths = isWide ? TWO_COLUMN_MIN_WIDTHS : ONE_COLUMN_MIN_WIDTHS;
  const scaledWidth = width / fontScale;
  if (scaledWidth >= minWidths.regular) {
    return 'regular';
  }
  return scaledWidth >= minWidths.compact ? 'compact' : 'narrow';
}
