import { StyleSheet } from 'react-native';

/** A ring has a fixed size, so text inside it can grow only this much. */
export const MAX_FONT_SCALE_IN_GAUGE = 1.1;

export const styles = StyleSheet.create({
  gauge: { alignItems: 'center', justifyContent: 'center' },
  // An SVG circle starts at three o'clock.
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
