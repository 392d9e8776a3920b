import { StyleSheet } from 'react-native';
import { tokens } from '../../../theme';

const { spacing } = tokens;

export const styles = StyleSheet.create({
  illustration: { flexDirection: 'row', gap: spacing.xs },
  lowGauge: { alignSelf: 'flex-end', marginBottom: spacing.md },
  highGauge: { marginTop: spacing.xs },
});
