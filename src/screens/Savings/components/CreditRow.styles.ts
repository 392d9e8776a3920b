import { StyleSheet } from 'react-native';
import { tokens } from '../../../theme';

export const styles = StyleSheet.create({
  heading: { paddingVertical: tokens.spacing.sm },
});
