import { BillingError, type BillingErrorCode } from '../../services/Billing';

/** By Play's response name. Any other failure is `refused`. */
const ERROR_CODES: ReadonlyMap<unknown, BillingErrorCode> = new Map([
  ['BILLING_UNAVAILABLE', 'unavailable'],
  ['FEATURE_NOT_SUPPORTED', 'unavailable'],
  ['ERROR', 'unreachable'],
  ['NETWORK_ERROR', 'unreachable'],
  ['SERVICE_DISCONNECTED', 'unreachable'],
  ['SERVICE_UNAVAILABLE', 'unreachable'],
]);

export function getResponseName(error: unknown): unknown {
  return error instanceof Error && 'code' in error ? error.code : undefined;
}

export function rethrowAsBillingError(error: unknown): never {
  const code = ERROR_CODES.get(getResponseName(error)) ?? 'refused';
  throw new BillingError(code, String(error));
}
