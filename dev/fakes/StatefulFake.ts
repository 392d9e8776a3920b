import type { Unsubscribe } from '../../src/services/Subscribable';
import { Emitter } from '../../src/utils/Emitter';

/**
 * A fake whose state is one immutable, cloneable value, which the preview renders
 * and persists. `subscribe` carries only the events of the service's interface;
 * `subscribeToState` carries every change.
 */
export class StatefulFake<State extends object> extends Emitter {
  private currentState: Readonly<State>;
  private readonly stateChanges = new Emitter();

  constructor(initialState: State) {
    super();
    this.currentState = initialState;
  }

  get state(): Readonly<State> {
    return this.currentState;
  }

  /** Does not notify the app. */
  setState(changes: Partial<State>): void {
    this.currentState = { ...this.currentState, ...changes };
    this.stateChanges.notifyListeners();
  }

  subscribeToState(listener: () => void): Unsubscribe {
    return this.stateChanges.subscribe(listener);
  }
}
