import { BillingError, type BillingErrorCode } from '../../services/Billing';
import { readNativeFailure } from '../nativeFailure';

/** By Play's response name. Any other failure is `refused`. */
const ERROR_CODES: ReadonlyMap<string, BillingErrorCode> = new Map([
  ['BILLING_UNAVAILABLE', 'unavailable'],
  ['FEATURE_NOT_SUPPORTED', 'unavailable'],
  ['ERROR', 'unreachable'],
  ['NETWORK_ERROR', 'unreachable'],
  ['SERVICE_DISCONNECTED', 'unreachable'],
  ['SERVICE_UNAVAILABLE', 'unreachable'],
]);

export function rethrowAsBillingError(error: unknown): never {
  const { code, message } = readNativeFailure(error);
  throw new BillingError(ERROR_CODES.get(code) ?? 'refused', message);
}
