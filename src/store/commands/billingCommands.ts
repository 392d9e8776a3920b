import type { Entitlement } from '../../engine/entitlement';
import { selectEntitlement } from '../selectors/tierSelectors';
import type { Command } from '../types';
import { commitData } from './commit';

function cacheEntitlement({
  tier,
  expiresAt,
  willRenew,
}: Entitlement): Command {
  return commitData(({ device }, now) => ({
    device: {
      ...device,
      entitlement: { tier, expiresAt, willRenew, checkedAt: now },
    },
  }));
}

/** Rejects with `BillingError` and leaves the cache as it is if the store does not answer. */
export function refreshEntitlement(): Command<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    const cachedBefore = selectEntitlement(getState());
    const entitlement = await services.billing.getEntitlement();
    // A purchase that completed during the query is newer than the query's answer.
    if (selectEntitlement(getState()) === cachedBefore) {
      dispatch(cacheEntitlement(entitlement));
    }
  };
}
