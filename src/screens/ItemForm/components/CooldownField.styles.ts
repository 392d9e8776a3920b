import { StyleSheet } from 'react-native';
import { tokens } from '../../../theme';

const { spacing } = tokens;

export const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  customLength: { gap: spacing.smd, padding: spacing.smd },
});
