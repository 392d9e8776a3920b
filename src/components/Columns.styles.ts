import { StyleSheet } from 'react-native';
import { tokens } from '../theme';

const { spacing } = tokens;

export const styles = StyleSheet.create({
  stack: { gap: spacing.sm },
  row: { flexDirection: 'row', gap: spacing.md },
  column: { flex: 1 },
});
