import type { Subscribable } from '../services/Subscribable';
import { Emitter } from './Emitter';

export interface ValueStore<Value> extends Subscribable {
  getValue(): Value;
  setValue(value: Value): void;
}

/**
 * For `useSyncExternalStore`. When a context's value changes, React searches the provider's
 * whole tree for consumers, so a provider near the root passes a store instead.
 */
export function createValueStore<Value>(
  initialValue: Value,
): ValueStore<Value> {
  const changes = new Emitter();
  let currentValue = initialValue;
  return {
    getValue: () => currentValue,
    setValue: value => {
      currentValue = value;
      changes.notifyListeners();
    },
    subscribe: listener => changes.subscribe(listener),
  };
}
