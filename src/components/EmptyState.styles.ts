import { StyleSheet } from 'react-native';
import { tokens } from '../theme';

const { size, spacing } = tokens;

export const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    alignSelf: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    width: '100%',
    maxWidth: size.dialogWidth,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xl,
  },
  group: { alignSelf: 'stretch', gap: spacing.sm },
});
