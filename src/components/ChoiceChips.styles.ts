import { createStyles } from '../theme';

export const useStyles = createStyles(
  ({ borderWidth, colors, radius, size, spacing }) => ({
    field: { gap: spacing.sm },
    chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
    chip: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.xs,
      maxWidth: '100%',
      minHeight: size.touchTarget,
      paddingHorizontal: spacing.md,
      paddingVertical: spacing.xs,
      borderWidth: borderWidth.thin,
      borderColor: colors.track,
      borderRadius: radius.sheet,
      backgroundColor: colors.card,
    },
    selectedChip: {
      paddingHorizontal: spacing.smd,
      borderColor: colors.accent,
      backgroundColor: colors.accent,
    },
    chipLabel: { flexShrink: 1 },
  }),
);
