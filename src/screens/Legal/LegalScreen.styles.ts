import { StyleSheet } from 'react-native';
import { tokens } from '../../theme';

export const styles = StyleSheet.create({
  content: { gap: tokens.spacing.md },
  summary: { paddingHorizontal: tokens.spacing.xs },
});
