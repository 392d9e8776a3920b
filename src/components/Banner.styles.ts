import { StyleSheet } from 'react-native';
import { tokens } from '../theme';

const { radius, size, spacing } = tokens;

export const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: size.control,
    padding: spacing.smd,
    borderRadius: radius.card,
  },
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  message: { flexShrink: 1 },
  button: { maxWidth: '100%' },
});
