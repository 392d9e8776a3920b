import { StyleSheet } from 'react-native';
import { tokens } from '../../theme';

const { spacing, typography } = tokens;

export const styles = StyleSheet.create({
  summary: { gap: spacing.xs },
  gauge: { alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.xs },
  inlineGauge: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: spacing.md,
  },
  caption: { alignItems: 'center' },
  amount: { fontWeight: typography.title.fontWeight },
  rates: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexShrink: 1,
    alignItems: 'center',
    gap: spacing.xs,
  },
});
