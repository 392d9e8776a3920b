import type { Clock } from '../../src/services/Clock';
import { StatefulFake } from '../fakes/StatefulFake';
import { applyAction } from './core/applyAction';
import { resolveScreen } from './core/resolveScreen';
import { listMessagesToResend } from './core/watchQueue';
import {
  restoreState,
  type WatchAction,
  type WatchScreen,
  type WatchState,
} from './core/watchState';

/** Runs the watch's state machine. `sendJson` is its transport, and may drop any message. */
export class FakeWatch extends StatefulFake<WatchState> {
  private readonly clock: Clock;
  private readonly sendJson: (json: string) => void;

  constructor(clock: Clock, sendJson: (json: string) => void) {
    super(restoreState());
    this.clock = clock;
    this.sendJson = sendJson;
  }

  getScreen(): WatchScreen {
    return resolveScreen(this.state, this.clock.now());
  }

  dispatchAction(action: WatchAction): void {
    const { state, messageToSend } = applyAction(
      this.state,
      action,
      this.clock.now(),
    );
    this.setState(state);
    if (messageToSend !== undefined) {
      this.sendJson(JSON.stringify(messageToSend));
    }
  }

  resendMessages(): void {
    listMessagesToResend(this.state.queue).forEach(message =>
      this.sendJson(JSON.stringify(message)),
    );
  }

  restartApp(): void {
    this.setState(restoreState(this.state.queue));
    this.resendMessages();
  }
}
