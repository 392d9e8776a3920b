import { StyleSheet } from 'react-native';
import { tokens } from '../../../theme';

const { spacing } = tokens;

export const styles = StyleSheet.create({
  summary: { alignItems: 'center', gap: spacing.sm, paddingTop: spacing.xs },
  name: { alignSelf: 'stretch' },
  nameBesideCloseButton: { marginHorizontal: spacing.xl },
});
