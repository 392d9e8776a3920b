import { StyleSheet } from 'react-native';
import { tokens } from '../../../theme';

const { size, spacing } = tokens;

export const MARK_SIZE = 60;
export const MARK_FRACTION = 0.75;
/** In a shorter window the mark would push the second Buy button off the screen. */
export const MARK_MIN_WINDOW_HEIGHT = 780;

export const styles = StyleSheet.create({
  hero: {
    alignSelf: 'center',
    gap: spacing.xs,
    width: '100%',
    maxWidth: size.dialogWidth,
    paddingHorizontal: spacing.sm,
    paddingBottom: spacing.xs,
  },
  mark: { alignSelf: 'center', marginBottom: spacing.xs },
});
