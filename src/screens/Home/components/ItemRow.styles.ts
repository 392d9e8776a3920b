import { StyleSheet } from 'react-native';
import { tokens } from '../../../theme';

const { radius, size, spacing } = tokens;

export const GAUGE_SIZE = 52;
export const CONDENSED_GAUGE_SIZE = 44;

export const styles = StyleSheet.create({
  card: { justifyContent: 'center' },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.smd,
    padding: spacing.smd,
    paddingEnd: size.touchTarget - spacing.xs,
    borderRadius: radius.card,
  },
  condensedRow: { gap: spacing.sm, paddingEnd: size.touchTarget - spacing.sm },
  stackedRow: {
    flexDirection: 'column',
    alignItems: 'stretch',
    gap: spacing.sm,
    paddingEnd: spacing.smd,
  },
  menuButton: { position: 'absolute', end: 0 },
  stackedMenuButton: { top: spacing.md },
});
