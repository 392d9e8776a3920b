import { createStyles } from '../../../theme';

export const useStyles = createStyles(
  ({ borderWidth, colors, radius, size, spacing }) => ({
    options: {
      flexDirection: 'row',
      borderRadius: radius.pill,
      backgroundColor: colors.background,
    },
    option: {
      minHeight: size.touchTarget,
      padding: spacing.xs,
      borderRadius: radius.pill,
    },
    pill: {
      flexGrow: 1,
      justifyContent: 'center',
      paddingHorizontal: spacing.smd,
      borderWidth: borderWidth.thin,
      borderColor: colors.background,
      borderRadius: radius.pill,
    },
    selectedPill: {
      borderColor: colors.accent,
      backgroundColor: colors.accentTint,
    },
    picker: { gap: spacing.sm, paddingVertical: spacing.xs },
  }),
);
