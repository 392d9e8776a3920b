import { StyleSheet } from 'react-native';
import { tokens } from '../../../theme';

const { radius, size, spacing } = tokens;

export const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingStart: spacing.md,
    paddingEnd: spacing.smd,
    paddingVertical: spacing.smd,
  },
  stackedRow: { flexDirection: 'column', alignItems: 'flex-start' },
  inlineText: { flex: 1, marginStart: spacing.xs },
  stackedText: { alignSelf: 'stretch' },
  button: {
    justifyContent: 'center',
    minHeight: size.touchTarget,
    borderRadius: radius.sheet,
  },
});
