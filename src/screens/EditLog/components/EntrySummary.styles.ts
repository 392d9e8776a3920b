import { createStyles } from '../../../theme';

export const useStyles = createStyles(({ colors, radius, spacing }) => ({
  summary: {
    paddingVertical: spacing.xs,
    borderRadius: radius.card,
    backgroundColor: colors.background,
  },
}));
