import { StyleSheet } from 'react-native';
import { tokens } from '../theme';

const { opacity, radius, size, spacing } = tokens;

export const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.smd,
    minHeight: size.row,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.card,
  },
  disabled: { opacity: opacity.disabled },
  inlineBody: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  stackedBody: { flex: 1, alignItems: 'flex-start', gap: spacing.sm },
  inlineText: { flex: 1 },
  stackedText: { alignSelf: 'stretch' },
});
