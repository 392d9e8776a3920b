import { StyleSheet } from 'react-native';
import { tokens } from '../../../theme';

const { size, spacing } = tokens;

export const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    minHeight: size.touchTarget,
    marginVertical: spacing.xxs,
  },
  label: { flexDirection: 'row', alignItems: 'center', gap: spacing.smd },
  value: { flexShrink: 1 },
});
