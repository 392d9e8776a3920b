import { createStyles } from '../theme';

export const useStyles = createStyles(
  ({ borderWidth, colors, radius, size, spacing, typography }) => ({
    field: { gap: spacing.sm },
    labelRow: {
      flexDirection: 'row',
      justifyContent: 'space-between',
      gap: spacing.sm,
    },
    shrinkingText: { flexShrink: 1 },
    frame: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      paddingHorizontal: spacing.smd,
      borderWidth: borderWidth.thin,
      borderColor: colors.outline,
      borderRadius: radius.field,
      backgroundColor: colors.card,
    },
    focusedFrame: {
      borderColor: colors.accent,
      outlineColor: colors.accent,
      outlineStyle: 'solid',
      outlineWidth: borderWidth.thin,
    },
    invalidFrame: { borderColor: colors.error, outlineColor: colors.error },
    input: {
      flex: 1,
      minWidth: 0,
      minHeight: size.control - 2 * borderWidth.thin,
      paddingHorizontal: 0,
      paddingVertical: spacing.smd,
      color: colors.text,
      fontSize: typography.body.fontSize,
      // The frame draws the focus ring.
      outlineStyle: 'solid',
      outlineWidth: 0,
    },
    multilineInput: { textAlignVertical: 'top' },
    errorRow: { flexDirection: 'row', gap: spacing.xs },
  }),
);
