import { StorageWriteError } from '../../database/errors';
import { mergeEntitlement, type Entitlement } from '../../engine/entitlement';
import type { PaidTier } from '../../engine/tiers';
import { MS_PER_MINUTE } from '../../engine/timeUnits';
import {
  BillingError,
  type Billing,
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

function cacheEntitlement(reported: Entitlement): Command {
  return commitData(({ device }, checkedAt) => {
    // Listed by name, because `reported` can be a `PurchaseResult` with further fields.
    const { tier, expiresAt, willRenew, nextTier, purchaseId } =
      mergeEntitlement(device.entitlement, reported);
    const entitlement = {
      tier,
      expiresAt,
      willRenew,
      nextTier,
      purchaseId,
      checkedAt,
    };
    return { device: { ...device, entitlement } };
  });
}

function queryEntitlement(billing: Billing): Promise<Entitlement> {
  return awaitWithTimeout(billing.getEntitlement(), ENTITLEMENT_TIMEOUT_MS);
}

/** Rejects with `BillingError` and leaves the cache as it is if the store does not answer. */
export function refreshEntitlement(): Command<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    const cachedBefore = selectEntitlement(getState());
    const entitlement = await queryEntitlement(services.billing);
    // A purchase that completed during the query is newer than the query's answer.
    if (selectEntitlement(getState()) === cachedBefore) {
      dispatch(cacheEntitlement(entitlement));
    }
  };
}

/** Never rejects, because the store has accepted the downgrade whether or not it is cached. */
function cacheDowngrade(nextTier: PaidTier): Command<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    try {
      // The query supplies the `purchaseId` that the downgrade issued.
      const entitlement = await queryEntitlement(services.billing);
      dispatch(cacheEntitlement({ ...entitlement, willRenew: true, nextTier }));
    } catch (error) {
      services.logError(`Caching nextTier=${nextTier} failed`, error);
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

/** Never rejects. Only the outcomes `purchased` and `deferred` change the cache. */
export function purchaseTier(
  tier: PaidTier,
): Command<Promise<PurchaseOutcome>> {
  return (dispatch, _getState, { services }) =>
    dispatch(
      runBillingCall(tier, async () => {
        const result = await services.billing.purchase(tier);
        if (result.status === 'purchased') {
          dispatch(cacheEntitlement(result));
        } else if (result.status === 'deferred') {
          await dispatch(cacheDowngrade(tier));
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
