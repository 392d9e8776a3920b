import { StyleSheet } from 'react-native';
import { tokens } from '../../../theme';

const { radius, size, spacing } = tokens;

export const GAUGE_SIZE = 52;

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
  largeTextRow: {
    flexDirection: 'column',
    alignItems: 'stretch',
    gap: spacing.sm,
    paddingEnd: spacing.smd,
  },
  inlineBody: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  stackedBody: { flexShrink: 1, alignItems: 'flex-start', gap: spacing.xs },
  inlineText: { flex: 1 },
  stackedText: { alignSelf: 'stretch' },
  menuButton: { position: 'absolute', end: 0 },
  largeTextMenuButton: { top: spacing.md },
  inlineTime: { alignItems: 'flex-end' },
  stackedTime: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
});
