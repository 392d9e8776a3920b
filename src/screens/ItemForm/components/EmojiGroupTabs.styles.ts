import { createStyles } from '../../../theme';

export const useStyles = createStyles(({ colors, radius, size, spacing }) => ({
  scrollView: { flexGrow: 0, flexShrink: 0 },
  tabs: {
    flexDirection: 'row',
    gap: spacing.xs + spacing.xxs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  tab: {
    alignItems: 'center',
    justifyContent: 'center',
    width: size.touchTarget,
    height: size.touchTarget,
    borderRadius: radius.pill,
  },
  selectedTab: { backgroundColor: colors.accent },
}));
