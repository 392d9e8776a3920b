import { StyleSheet } from 'react-native';
import { tokens } from '../../theme';

const { spacing } = tokens;

/** The card's padding, and a small gap between neighbouring amounts. */
export const COLUMNS_INSET = 2 * spacing.lg;

export const styles = StyleSheet.create({
  // Reaches into the card's padding, so that each column is a full touch target at 320 points.
  columns: {
    flexDirection: 'row',
    marginHorizontal: -spacing.xs,
    marginBottom: -spacing.xs,
  },
});
