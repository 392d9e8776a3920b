import { StyleSheet } from 'react-native';
import { tokens } from '../../../theme';

export const styles = StyleSheet.create({
  marker: {
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: tokens.size.control,
  },
});
