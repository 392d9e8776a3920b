import { StyleSheet } from 'react-native';
import { tokens } from '../../../theme';

export const styles = StyleSheet.create({
  fill: { flex: 1 },
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'stretch',
    justifyContent: 'space-between',
    gap: tokens.spacing.sm,
  },
  startColumn: { alignItems: 'flex-start' },
  endColumn: { alignItems: 'flex-end' },
  spaced: { gap: tokens.spacing.xs },
  timeLeft: { flexShrink: 0 },
  wrappingText: { flexShrink: 1, maxWidth: '100%' },
});
