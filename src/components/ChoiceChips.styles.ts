import { createStyles } from '../theme';

export const useStyles = createStyles(
  ({ borderWidth, colors, radius, size, spacing }) => ({
    field: { gap: spacing.sm },
    chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
    chip: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.xxs,
      maxWidth: '100%',
      minHeight: size.touchTarget,
      paddingHorizontal: spacing.smd,
      paddingVertical: spacing.xs,
      borderWidth: borderWidth.thin,
      borderColor: colors.track,
      borderRadius: radius.sheet,
      backgroundColor: colors.card,
    },
    selectedChip: {
      paddingStart: spacing.sm,
      borderColor: colors.accent,
      backgroundColor: colors.accent,
    },
    chipLabel: { flexShrink: 1 },
  }),
);
