export type Unsubscribe = () => void;

/** Signals that a service's state changed. The listener reads the new state itself. */
export interface Subscribable {
  subscribe(listener: () => void): Unsubscribe;
}
