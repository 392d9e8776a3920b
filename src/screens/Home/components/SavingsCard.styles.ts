import { createStyles } from '../../../theme';

export const useStyles = createStyles(({ colors, radius, spacing }) => ({
  card: {
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: colors.savingsStart,
  },
  inlineCard: { flexDirection: 'row' },
  savings: {
    alignItems: 'flex-start',
    justifyContent: 'center',
    gap: spacing.xxs,
    margin: spacing.xs,
    padding: spacing.md,
    borderRadius: radius.field,
  },
  inlineSavings: { flex: 1, marginEnd: 0, paddingEnd: 0 },
  titleRow: { flexDirection: 'row', alignItems: 'center', maxWidth: '100%' },
  title: { flexShrink: 1 },
  amount: { maxWidth: '100%' },
}));
