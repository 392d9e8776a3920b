import { StyleSheet } from 'react-native';
import { tokens } from '../theme';

export const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: tokens.spacing.xs,
    padding: tokens.spacing.sm,
  },
  title: { flex: 1 },
});
