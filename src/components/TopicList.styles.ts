import { createStyles } from '../theme';

export const useStyles = createStyles(({ colors, radius, spacing }) => ({
  list: { gap: spacing.lg },
  topic: { alignItems: 'flex-start', gap: spacing.smd },
  inline: { flexDirection: 'row' },
  iconCircle: {
    padding: spacing.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.accentTint,
  },
  text: { alignSelf: 'stretch', gap: spacing.xxs },
  inlineText: { flex: 1 },
}));
