import { createStyles } from '../theme';

export const useStyles = createStyles(({ colors, radius, spacing }) => ({
  circle: { borderRadius: radius.pill, backgroundColor: colors.accentTint },
  md: { padding: spacing.sm },
  xl: { padding: spacing.lg },
}));
