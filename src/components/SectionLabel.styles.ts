import { StyleSheet } from 'react-native';
import { tokens } from '../theme';

const { spacing } = tokens;

export const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    paddingTop: spacing.sm,
  },
  label: { flexShrink: 1 },
  detail: { marginStart: 'auto' },
});
