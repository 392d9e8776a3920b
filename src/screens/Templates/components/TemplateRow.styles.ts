import { createStyles } from '../../../theme';

export const EMOJI_SIZE = 24;

export const useStyles = createStyles(({ colors, radius, size, spacing }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingStart: spacing.md,
    paddingEnd: spacing.smd,
    paddingVertical: spacing.smd,
  },
  stackedRow: { flexDirection: 'column', alignItems: 'flex-start' },
  emojiTile: {
    justifyContent: 'center',
    width: size.touchTarget,
    height: size.touchTarget,
    marginEnd: spacing.xs,
    borderRadius: radius.card,
    backgroundColor: colors.accentTint,
  },
  inlineText: { flex: 1 },
  stackedText: { alignSelf: 'stretch' },
  button: {
    justifyContent: 'center',
    minHeight: size.touchTarget,
    borderRadius: radius.sheet,
  },
}));
