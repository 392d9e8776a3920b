import { createStyles } from '../theme';

export const useStyles = createStyles(
  ({ borderWidth, colors, radius, spacing }) => ({
    message: {
      padding: spacing.md,
      borderWidth: borderWidth.thin,
      borderColor: colors.track,
      borderRadius: radius.card,
    },
  }),
);
