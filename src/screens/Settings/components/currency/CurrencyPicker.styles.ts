import { StyleSheet } from 'react-native';
import { tokens } from '../../../../theme';

const { spacing } = tokens;

export const styles = StyleSheet.create({
  options: { flex: 1 },
  list: { padding: spacing.sm },
  note: { padding: spacing.md },
});
