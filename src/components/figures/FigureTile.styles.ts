import { StyleSheet } from 'react-native';
import { tokens } from '../../theme';

const { radius, spacing } = tokens;

export const TILE_PADDING = spacing.md;

export const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    gap: spacing.xxs,
    padding: TILE_PADDING,
    borderRadius: radius.card,
  },
  labelRow: {
    flexDirection: 'row',
    alignItems: 'center',
    marginEnd: -spacing.smd,
  },
  label: { flexShrink: 1 },
});
