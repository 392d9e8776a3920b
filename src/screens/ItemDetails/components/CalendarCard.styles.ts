import { StyleSheet } from 'react-native';
import { tokens } from '../../../theme';

export const styles = StyleSheet.create({
  card: { padding: tokens.spacing.sm },
});
