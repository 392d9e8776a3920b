import { createStyles } from '../theme';

export const useStyles = createStyles(
  ({ colors, radius, shadow, spacing }) => ({
    card: {
      borderRadius: radius.card,
      backgroundColor: colors.card,
      boxShadow: shadow.card,
    },
    padded: { gap: spacing.sm, padding: spacing.md },
  }),
);
