import {
  getEffectiveTier,
  type CachedEntitlement,
} from '../../engine/entitlement';
import {
  canAddItem,
  hasFeature,
  type Feature,
  type Tier,
} from '../../engine/tiers';
import type { RootState } from '../types';
import { selectDeviceState } from './dataSelectors';
import { selectNow } from './environmentSelectors';
import { selectItemCount } from './itemSelectors';

export function selectEntitlement(state: RootState): CachedEntitlement | null {
  return selectDeviceState(state).entitlement;
}

export function selectTier(state: RootState): Tier {
  return getEffectiveTier(selectEntitlement(state), selectNow(state));
}

export function selectHasFeature(state: RootState, feature: Feature): boolean {
  return hasFeature(selectTier(state), feature);
}

export function selectCanAddItem(state: RootState): boolean {
  return canAddItem(selectTier(state), selectItemCount(state));
}
