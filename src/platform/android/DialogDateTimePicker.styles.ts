import { StyleSheet } from 'react-native';
import { tokens } from '../../theme';

export const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: tokens.spacing.sm },
});
