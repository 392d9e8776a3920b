import { createStyles } from '../theme';

export const useStyles = createStyles(({ colors, radius, size, spacing }) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    alignSelf: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    width: '100%',
    maxWidth: size.dialogWidth,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xl,
  },
  iconCircle: {
    padding: spacing.lg,
    borderRadius: radius.pill,
    backgroundColor: colors.accentTint,
  },
  group: { alignSelf: 'stretch', gap: spacing.sm },
}));
