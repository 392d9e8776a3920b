import { StyleSheet } from 'react-native';
import { tokens } from '../../../theme';

export const styles = StyleSheet.create({
  footer: { paddingTop: tokens.spacing.md },
});
