import { createStyles } from '../../../theme';

/** Six columns keep every cell a touch target in a window 320 points wide. */
export const COLUMN_COUNT = 6;
export const EMOJI_SIZE = 30;

export const useStyles = createStyles(
  ({ borderWidth, colors, radius, size, spacing }) => ({
    list: { paddingHorizontal: spacing.md, paddingBottom: spacing.md },
    header: { paddingBottom: spacing.sm },
    emptyMessage: { paddingHorizontal: spacing.xs },
    cell: {
      justifyContent: 'center',
      height: size.row,
      borderRadius: radius.card,
    },
    selectedCell: {
      borderWidth: borderWidth.thick,
      borderColor: colors.accent,
      backgroundColor: colors.accentTint,
    },
  }),
);
