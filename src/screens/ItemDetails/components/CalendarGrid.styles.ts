import { StyleSheet } from 'react-native';
import { tokens } from '../../../theme';

const { size, spacing } = tokens;

/** Two digits must fit a seventh of the card at 320 points. */
export const MAX_CELL_FONT_SCALE = 1.75;

export const styles = StyleSheet.create({
  weekdays: { flexDirection: 'row', paddingVertical: spacing.xs },
  week: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: size.touchTarget,
  },
  cell: { flex: 1 },
  markedCell: { alignSelf: 'stretch' },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
  },
});
