import { StyleSheet } from 'react-native';
import { tokens } from '../../theme';

const { iconSize, radius, spacing } = tokens;

/** The padding and the chevron, which a tile's values cannot use. */
export const TILE_INSET = spacing.md + iconSize.sm + spacing.sm;

export const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    gap: spacing.xxs,
    paddingVertical: spacing.md,
    paddingStart: spacing.md,
    paddingEnd: spacing.sm,
    borderRadius: radius.card,
  },
  valueRow: { flexDirection: 'row', alignItems: 'center' },
  values: { flex: 1 },
});
