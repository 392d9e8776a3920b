import { StyleSheet } from 'react-native';
import type { Cells } from '../../../hooks/useTextFit';
import { tokens } from '../../../theme';

const { spacing } = tokens;

export const GAUGE_SIZE = 104;
export const HEADLINE_CELL: Cells = {
  count: 1,
  inset: GAUGE_SIZE + 3 * spacing.md,
};

export const styles = StyleSheet.create({
  inlineCard: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  stackedCard: { gap: spacing.md },
  text: { alignItems: 'flex-start' },
  inlineText: { flex: 1 },
  badge: { marginBottom: spacing.xs },
});
