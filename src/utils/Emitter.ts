import type { Subscribable, Unsubscribe } from '../services/Subscribable';

export class Emitter<Event = void> implements Subscribable {
  private readonly listeners = new Set<(event: Event) => void>();

  subscribe(listener: (event: Event) => void): Unsubscribe {
    this.listeners.add(listener);
    return () => {
      this.listeners.delete(listener);
    };
  }

  notifyListeners(event: Event): void {
    // Iterates over a copy because a listener may resubscribe.
    Array.from(this.listeners).forEach(listener => listener(event));
  }
}
