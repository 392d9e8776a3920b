import { StyleSheet } from 'react-native';
import { tokens } from '../theme';

const { spacing } = tokens;

export const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row' },
  column: { flex: 1 },
  overview: {
    gap: spacing.sm,
    paddingStart: spacing.md,
    paddingBottom: spacing.md,
  },
  list: { paddingHorizontal: spacing.md, paddingBottom: spacing.md },
  header: { gap: spacing.sm, paddingBottom: spacing.sm },
});
