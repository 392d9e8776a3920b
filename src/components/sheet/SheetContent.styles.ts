import { StyleSheet } from 'react-native';
import { tokens } from '../../theme';

const { spacing } = tokens;

const SIDE_PADDING = spacing.sm + spacing.smd;

export const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    padding: spacing.sm,
    paddingTop: spacing.smd,
    paddingBottom: spacing.xs,
  },
  overlappingHeader: { zIndex: 1, marginBottom: -spacing.xl },
  title: {
    flex: 1,
    paddingHorizontal: spacing.smd,
    paddingVertical: spacing.sm,
  },
  content: {
    gap: spacing.md,
    paddingHorizontal: SIDE_PADDING,
    paddingBottom: spacing.md,
  },
  footer: {
    paddingHorizontal: SIDE_PADDING,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
  },
  buttons: { gap: spacing.sm },
  inlineButtons: { flexDirection: 'row-reverse', flexWrap: 'wrap' },
  inert: { pointerEvents: 'box-only' },
});
