import { createSelectorCreator, lruMemoize } from '@reduxjs/toolkit';
import type { RootState } from '../types';

/**
 * Caches only the latest result. The default `weakMapMemoize` would retain one
 * result for every value that `now` has ever had.
 */
export const createAppSelector = createSelectorCreator({
  memoize: lruMemoize,
  argsMemoize: lruMemoize,
}).withTypes<RootState>();
