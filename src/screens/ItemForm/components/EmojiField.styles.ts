import { createStyles } from '../../../theme';

export const EMOJI_SIZE = 44;
const CIRCLE_SIZE = 88;
const BADGE_SIZE = 32;

export const useStyles = createStyles(
  ({ borderWidth, colors, radius, spacing }) => ({
    button: {
      alignSelf: 'center',
      padding: spacing.xs,
      borderRadius: radius.sheet,
    },
    circle: {
      justifyContent: 'center',
      width: CIRCLE_SIZE,
      height: CIRCLE_SIZE,
      borderRadius: radius.pill,
      backgroundColor: colors.accentTint,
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
