import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  gauge: { alignItems: 'center', justifyContent: 'center' },
  // An SVG circle starts at three o'clock.
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
