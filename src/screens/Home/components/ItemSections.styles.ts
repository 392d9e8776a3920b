import { StyleSheet } from 'react-native';
import { tokens } from '../../../theme';

export const styles = StyleSheet.create({
  cells: { gap: tokens.spacing.sm },
});
