import { StorageWriteError } from '../../database/errors';
import type { Entitlement } from '../../engine/entitlement';
import type { PaidTier } from '../../engine/tiers';
import { MS_PER_MINUTE } from '../../engine/timeUnits';
import {
  BillingError,
  type BillingErrorCode,
  type PurchaseResult,
} from '../../services/Billing';
import { awaitWithTimeout } from '../../utils/awaitWithTimeout';
import { selectEntitlement } from '../selectors/tierSelectors';
import {
  billingCallEnded,
  billingCallStarted,
  type BillingCall,
} from '../slices/billingSlice';
import type { Command } from '../types';
import { commitData } from './commit';

const ENTITLEMENT_TIMEOUT_MS = MS_PER_MINUTE;

/** `storageFailed`: the store answered, but its answer could not be cached. */
type BillingFailure = BillingErrorCode | 'storageFailed';
export type PurchaseOutcome = PurchaseResult['status'] | BillingFailure;
export type RestoreOutcome = 'restored' | 'notFound' | BillingFailure;

/** Treats an unexpected error as retryable. */
export function getBillingErrorCode(error: unknown): BillingErrorCode {
  return error instanceof BillingError ? error.code : 'unreachable';
}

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
    const entitlement = await awaitWithTimeout(
      services.billing.getEntitlement(),
      ENTITLEMENT_TIMEOUT_MS,
    );
    // A purchase that completed during the query is newer than the query's answer.
    if (selectEntitlement(getState()) === cachedBefore) {
      dispatch(cacheEntitlement(entitlement));
    }
  };
}

function runBillingCall<Outcome>(
  call: BillingCall,
  performCall: () => Promise<Outcome>,
): Command<Promise<Outcome | BillingFailure>> {
  return async (dispatch, _getState, { services }) => {
    dispatch(billingCallStarted(call));
    try {
      return await performCall();
    } catch (error) {
      services.logError(`Billing call "${call}" failed`, error);
      return error instanceof StorageWriteError
        ? 'storageFailed'
        : getBillingErrorCode(error);
    } finally {
      dispatch(billingCallEnded());
    }
  };
}

/** Never rejects. Only the outcome `purchased` changes the cache. */
export function purchaseTier(
  tier: PaidTier,
): Command<Promise<PurchaseOutcome>> {
  return (dispatch, _getState, { services }) =>
    dispatch(
      runBillingCall(tier, async () => {
        const result = await services.billing.purchase(tier);
        if (result.status === 'purchased') {
          dispatch(cacheEntitlement(result));
        }
        return result.status;
      }),
    );
}

/** Never rejects. */
export function restorePurchases(): Command<Promise<RestoreOutcome>> {
  return (dispatch, _getState, { services }) =>
    dispatch(
      runBillingCall('restore', async (): Promise<RestoreOutcome> => {
        const entitlement = await services.billing.restore();
        if (entitlement === null) {
          // Only `getEntitlement` distinguishes an ended subscription from an offline store.
          await dispatch(refreshEntitlement());
          return 'notFound';
        }
        dispatch(cacheEntitlement(entitlement));
        return 'restored';
      }),
    );
}
