import { createStyles } from '../theme';

const RAIL_WIDTH = 96;

export const useStyles = createStyles(({ borderWidth, colors, spacing }) => ({
  bar: {
    borderTopWidth: borderWidth.thin,
    borderColor: colors.track,
    backgroundColor: colors.card,
  },
  rail: {
    borderEndWidth: borderWidth.thin,
    borderColor: colors.track,
    backgroundColor: colors.card,
  },
  barTabs: { flexDirection: 'row' },
  railTabs: {
    width: RAIL_WIDTH,
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md,
  },
}));
