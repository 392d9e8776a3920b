import { StyleSheet } from 'react-native';
import { tokens } from '../../theme';

const { spacing } = tokens;

/** The part of the card's padding that the columns leave free. */
export const COLUMNS_INSET = 2 * spacing.smd;
export const MIN_AMOUNT_GAP = 10;

export const styles = StyleSheet.create({
  // Reaches into the card's padding, so that each column is a full touch target at 320 points.
  columns: {
    flexDirection: 'row',
    marginHorizontal: -spacing.xs,
    marginBottom: -spacing.xs,
  },
});
