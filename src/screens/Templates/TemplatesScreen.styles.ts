import { StyleSheet } from 'react-native';
import { tokens } from '../../theme';

const { spacing } = tokens;

export const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.sm, paddingBottom: spacing.sm },
  section: {
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingBottom: spacing.sm,
  },
});
