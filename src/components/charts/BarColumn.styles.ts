import { StyleSheet } from 'react-native';
import { tokens } from '../../theme';

const { radius, spacing } = tokens;

export const MIN_BAR_HEIGHT = 4;
export const MAX_BAR_HEIGHT = 80;
export const BAR_RADIUS = 6;

export const styles = StyleSheet.create({
  column: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.xs,
    paddingVertical: spacing.xs,
    borderRadius: radius.field,
  },
  label: {
    overflow: 'hidden',
    paddingHorizontal: spacing.xs + spacing.xxs,
    paddingVertical: spacing.xxs,
    borderRadius: radius.field,
  },
});
