import { StyleSheet } from 'react-native';
import { tokens } from '../../../theme';

export const styles = StyleSheet.create({
  // Offsets each row's own padding, so that its icon lines up with the sheet's title.
  rows: { marginHorizontal: -tokens.spacing.md },
});
