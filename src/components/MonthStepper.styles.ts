import { StyleSheet } from 'react-native';

/** Fits the longest month name, so that the buttons stay under the finger. */
const MIN_LABEL_WIDTH = 128;

export const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', maxWidth: '100%' },
  label: { flexGrow: 1, flexShrink: 1, minWidth: MIN_LABEL_WIDTH },
});
