import { StyleSheet } from 'react-native';
import { tokens } from '../../../theme';

const { iconSize, size, spacing } = tokens;

/** Two digits must fit a seventh of the card at 320 points. */
export const MAX_CELL_FONT_SCALE = 1.5;

export const styles = StyleSheet.create({
  weekdays: { flexDirection: 'row', paddingVertical: spacing.xs },
  week: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: size.touchTarget,
  },
  weekday: { flex: 1 },
  // Leaves the room of a marked day's icon, so that a week's numbers share one baseline.
  plainCell: { flex: 1, paddingBottom: iconSize.sm },
  markedCell: { flex: 1, alignSelf: 'stretch' },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
  },
});
