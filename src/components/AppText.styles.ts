import { StyleSheet } from 'react-native';
import { tokens } from '../theme';

export const styles = StyleSheet.create({
  ...tokens.typography,
  centered: { textAlign: 'center' },
  tabular: { fontVariant: ['tabular-nums'] },
});
