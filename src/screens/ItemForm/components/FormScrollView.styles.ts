import { StyleSheet } from 'react-native';
import { tokens } from '../../../theme';

const { spacing } = tokens;

/** Room above an input for its label, up to twice the default text size. */
export const LABEL_OFFSET = spacing.xl + spacing.sm;

export const styles = StyleSheet.create({
  content: {
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.md,
  },
});
