import type { Feature } from '../engine/tiers';
import { selectHasFeature } from '../store/selectors/tierSelectors';
import { useAppSelector } from './useAppSelector';

export function useHasFeature(feature: Feature): boolean {
  return useAppSelector(state => selectHasFeature(state, feature));
}
