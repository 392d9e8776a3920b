import { StyleSheet } from 'react-native';
import { tokens } from '../../../theme';

const { spacing } = tokens;

export const styles = StyleSheet.create({
  column: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    marginEnd: spacing.xs,
    padding: spacing.md,
    paddingStart: spacing.sm,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    margin: spacing.xs,
    padding: spacing.md,
    paddingTop: 0,
  },
  caption: { flexShrink: 1, alignItems: 'flex-start' },
});
