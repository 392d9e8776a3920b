import { useWindowDimensions } from 'react-native';
import { useLayout } from '../../../hooks/useLayout';
import { usePreferences } from '../../../hooks/usePreferences';

/** `compact` omits the end time. `stacked` puts each part on its own line. */
export type RowLayout = 'regular' | 'compact' | 'stacked';

/** The window widths, at the default text size, from which a row has room for its end time. */
const MIN_ONE_COLUMN_WIDTH = 384;
const MIN_TWO_COLUMN_WIDTH = 900;

export function useRowLayout(): RowLayout {
  const { isLargeText, isWide } = useLayout();
  const { fontScale } = usePreferences();
  const { width } = useWindowDimensions();
  if (isLargeText) {
    return 'stacked';
  }
  const minWidth = isWide ? MIN_TWO_COLUMN_WIDTH : MIN_ONE_COLUMN_WIDTH;
  return width >= minWidth * fontScale ? 'regular' : 'compact';
}
