import { createStyles } from '../../../theme';

export const EMOJI_SIZE = 44;

export const useStyles = createStyles(({ colors, radius, spacing }) => ({
  summary: { alignItems: 'center', gap: spacing.sm, paddingTop: spacing.xs },
  emojiCircle: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 2 * EMOJI_SIZE,
    height: 2 * EMOJI_SIZE,
    borderRadius: radius.pill,
    backgroundColor: colors.successTint,
  },
  name: { alignSelf: 'stretch' },
}));
