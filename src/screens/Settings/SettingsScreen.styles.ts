import { StyleSheet } from 'react-native';
import { tokens } from '../../theme';

export const styles = StyleSheet.create({
  group: { gap: tokens.spacing.sm },
  columns: { flexDirection: 'row', gap: tokens.spacing.md },
  column: { flex: 1 },
});
