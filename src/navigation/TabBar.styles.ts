import { createStyles } from '../theme';

const RAIL_WIDTH = 96;

export const useStyles = createStyles(
  ({ borderWidth, colors, radius, spacing }) => ({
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
  }),
);
