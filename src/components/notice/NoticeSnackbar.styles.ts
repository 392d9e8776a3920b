import { StyleSheet } from 'react-native';
import { tokens } from '../../theme';

const { radius, size, spacing } = tokens;

export const styles = StyleSheet.create({
  wrapper: {
    position: 'relative',
    alignSelf: 'center',
    maxWidth: size.dialogWidth + 2 * spacing.md,
    paddingBottom: 0,
    paddingHorizontal: spacing.sm,
  },
  snackbar: { borderRadius: radius.card },
  content: { marginHorizontal: spacing.xs, marginVertical: spacing.xs },
  inline: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  message: {
    flexShrink: 1,
    paddingHorizontal: spacing.smd,
    paddingVertical: spacing.sm,
  },
  actions: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
  undoButton: {
    justifyContent: 'center',
    minHeight: size.touchTarget,
    paddingHorizontal: spacing.smd,
    borderRadius: radius.field,
  },
});
