import { StyleSheet } from 'react-native';
import { tokens } from '../theme';

const { spacing } = tokens;

export const styles = StyleSheet.create({
  container: { paddingHorizontal: spacing.md, paddingVertical: spacing.xs },
});
