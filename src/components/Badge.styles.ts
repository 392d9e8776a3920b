import { StyleSheet } from 'react-native';
import { tokens } from '../theme';

const { radius, spacing } = tokens;

export const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    paddingHorizontal: spacing.smd,
    paddingVertical: spacing.xs + spacing.xxs,
    borderRadius: radius.sheet,
  },
  small: { paddingHorizontal: spacing.sm, paddingVertical: spacing.xs },
  label: { flexShrink: 1 },
});
