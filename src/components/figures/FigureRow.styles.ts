import { StyleSheet } from 'react-native';
import { tokens } from '../../theme';

export const TILE_GAP = tokens.spacing.sm;

export const styles = StyleSheet.create({
  tiles: { gap: TILE_GAP },
  inlineTiles: { flexDirection: 'row' },
  inlineTile: { flex: 1 },
});
