import { StyleSheet } from 'react-native';
import { tokens } from '../../../theme';

const { spacing } = tokens;

export const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  price: { flexShrink: 1 },
});
