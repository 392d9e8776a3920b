import { StyleSheet } from 'react-native';
import { tokens } from '../theme';

export const styles = StyleSheet.create({
  text: { gap: tokens.spacing.xxs },
  button: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    marginTop: tokens.spacing.xs,
  },
});
