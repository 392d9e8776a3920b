import { StyleSheet } from 'react-native';
import { tokens } from '../theme';

const { spacing } = tokens;

export const styles = StyleSheet.create({
  list: { gap: spacing.lg },
  topic: { alignItems: 'flex-start', gap: spacing.smd },
  inline: { flexDirection: 'row' },
  text: { alignSelf: 'stretch', gap: spacing.xxs },
  inlineText: { flex: 1 },
});
