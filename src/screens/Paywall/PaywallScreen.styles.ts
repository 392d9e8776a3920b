import { StyleSheet } from 'react-native';
import { tokens } from '../../theme';

/** Fits both plans side by side. */
const MAX_CONTENT_WIDTH = 760;

export const styles = StyleSheet.create({
  content: {
    alignSelf: 'center',
    gap: tokens.spacing.smd,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    paddingBottom: 0,
  },
});
