import { createStyles } from '../theme';

export const useStyles = createStyles(({ colors, radius, spacing }) => ({
  tab: {
    alignItems: 'center',
    gap: spacing.xxs,
    paddingVertical: spacing.sm,
    borderRadius: radius.card,
  },
  barTab: { flex: 1 },
  indicator: {
    overflow: 'hidden',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.pill,
  },
  selectedIndicator: { backgroundColor: colors.accentTint },
}));
