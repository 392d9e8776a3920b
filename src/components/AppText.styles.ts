import { StyleSheet } from 'react-native';
import { createStyles, tokens } from '../theme';

export const styles = StyleSheet.create({
  ...tokens.typography,
  centered: { textAlign: 'center' },
  tabular: { fontVariant: ['tabular-nums'] },
});

export const useColorStyles = createStyles(({ colors }) =>
  Object.fromEntries(
    Object.entries(colors).map(([name, color]) => [name, { color }]),
  ),
);
