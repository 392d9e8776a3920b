import { StyleSheet } from 'react-native';
import { tokens } from '../../../../theme';

const { iconSize, spacing } = tokens;

export const styles = StyleSheet.create({
  details: {
    alignItems: 'flex-start',
    gap: spacing.sm,
    // Aligns with the title of the row above.
    paddingStart: spacing.md + iconSize.lg + spacing.smd,
    paddingEnd: spacing.md,
    paddingTop: spacing.xs,
    paddingBottom: spacing.smd,
  },
});
