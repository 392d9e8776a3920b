import { StyleSheet } from 'react-native';
import { tokens } from '../../theme';

const { spacing } = tokens;

export const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    padding: spacing.sm,
    paddingTop: spacing.smd,
    paddingBottom: spacing.xs,
  },
  overlappingHeader: { zIndex: 1, marginBottom: -spacing.xl },
  title: {
    flex: 1,
    paddingHorizontal: spacing.smd,
    paddingVertical: spacing.sm,
  },
  content: {
    gap: spacing.md,
    paddingHorizontal: spacing.sm + spacing.smd,
    paddingBottom: spacing.md,
  },
  buttons: { gap: spacing.sm },
});
