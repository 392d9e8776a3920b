import type { Unsubscribe } from '../services/Subscribable';

export function toUnsubscribe(
  ...subscriptions: readonly { remove(): void }[]
): Unsubscribe {
  return () => subscriptions.forEach(subscription => subscription.remove());
}
