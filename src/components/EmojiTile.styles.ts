import { StyleSheet } from 'react-native';
import { tokens } from '../theme';

const { radius } = tokens;

export const EMOJI_SIZES = { small: 24, large: 44 };
const TILE_SIZES = { small: 44, large: 88 };

export const styles = StyleSheet.create({
  tile: { justifyContent: 'center' },
  small: {
    width: TILE_SIZES.small,
    height: TILE_SIZES.small,
    borderRadius: radius.card,
  },
  large: {
    width: TILE_SIZES.large,
    height: TILE_SIZES.large,
    borderRadius: radius.pill,
  },
});
