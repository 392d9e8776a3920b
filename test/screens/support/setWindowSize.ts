import { Dimensions } from 'react-native';

/** Call it before rendering. The size lasts until the end of the test file. */
export function setWindowSize(width: number, height: number) {
  Dimensions.set({ window: { width, height, scale: 1, fontScale: 1 } });
}
