import { useWindowDimensions } from 'react-native';
import { tokens, type TextVariant } from '../theme';
import { useLayout } from './useLayout';
import { usePreferences } from './usePreferences';

const { size, spacing, typography } = tokens;

/** The mean character width of a formatted amount, as a share of the font size. */
const CHARACTER_WIDTH_RATIO = 0.56;
/** The rail, the page's margins and the gap between the two columns. */
const WIDE_LAYOUT_INSET = 176;

/** One of `count` equal cells in a card column, which together lose `inset` points to spacing. */
export interface Cells {
  readonly count: number;
  readonly inset: number;
}

type CanFitText = (
  texts: readonly string[],
  variant: TextVariant,
  cells: Cells,
) => boolean;

/**
 * Returns `canFitText`, which estimates whether each of `texts` fits one line of a cell.
 * An estimate picks the layout in the first render, where measuring would take two.
 */
export function useTextFit(): CanFitText {
  const { width } = useWindowDimensions();
  const { isWide } = useLayout();
  const { fontScale } = usePreferences();
  const columnWidth = isWide
    ? (Math.min(width, size.pageWidth) - WIDE_LAYOUT_INSET) / 2
    : width - 2 * spacing.md;

  return (texts, variant, { count, inset }) => {
    const characterWidth =
      typography[variant].fontSize * fontScale * CHARACTER_WIDTH_RATIO;
    const cellWidth = (columnWidth - inset) / count;
    return texts.every(text => text.length * characterWidth <= cellWidth);
  };
}
