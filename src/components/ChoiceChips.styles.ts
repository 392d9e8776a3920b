import { createStyles } from '../theme';

export const useStyles = createStyles(
  ({ borderWidth, colors, radius, size, spacing }) => ({
    field: { gap: spacing.sm },
    chips: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      gap: spacing.xs + spacing.xxs,
    },
    chip: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.xxs,
      maxWidth: '100%',
      minHeight: size.touchTarget,
      paddingHorizontal: spacing.md,
      paddingVertical: spacing.xs,
      borderWidth: borderWidth.thin,
      borderColor: colors.track,
      borderRadius: radius.sheet,
      backgroundColor: colors.card,
    },
    // Gives up the check mark's width, so that a selection does not rewrap the chips.
    selectedChip: {
      paddingStart: spacing.sm - spacing.xxs,
      paddingEnd: spacing.sm + spacing.xxs,
      borderColor: colors.accent,
      backgroundColor: colors.accent,
    },
    chipLabel: { flexShrink: 1 },
  }),
);
