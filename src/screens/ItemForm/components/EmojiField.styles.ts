import { createStyles } from '../../../theme';

const BADGE_SIZE = 32;

export const useStyles = createStyles(
  ({ borderWidth, colors, radius, spacing }) => ({
    button: {
      alignSelf: 'center',
      padding: spacing.xs,
      borderRadius: radius.sheet,
    },
    editBadge: {
      position: 'absolute',
      end: spacing.xxs,
      bottom: spacing.xs,
      alignItems: 'center',
      justifyContent: 'center',
      width: BADGE_SIZE,
      height: BADGE_SIZE,
      borderWidth: borderWidth.thick,
      borderColor: colors.background,
      borderRadius: radius.pill,
      backgroundColor: colors.accent,
    },
  }),
);
