import { StyleSheet } from 'react-native';
import { tokens } from '../theme';

const { opacity, radius, size, spacing } = tokens;

export const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: size.control,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.card,
  },
  compact: {
    gap: spacing.xs,
    minHeight: size.touchTarget,
    paddingHorizontal: spacing.md,
    borderRadius: radius.sheet,
  },
  disabled: { opacity: opacity.disabled },
  label: { flexShrink: 1 },
});
