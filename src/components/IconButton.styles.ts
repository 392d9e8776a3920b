import { StyleSheet } from 'react-native';
import { tokens } from '../theme';

export const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    width: tokens.size.touchTarget,
    height: tokens.size.touchTarget,
    borderRadius: tokens.radius.pill,
  },
  disabled: { opacity: tokens.opacity.disabled },
});
