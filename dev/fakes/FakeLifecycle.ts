import type { Lifecycle } from '../../src/services/Lifecycle';
import { StatefulFake } from './StatefulFake';

export class FakeLifecycle
  extends StatefulFake<{ isForeground: boolean }>
  implements Lifecycle
{
  constructor(isForeground: boolean = true) {
    super({ isForeground });
  }

  isForeground(): boolean {
    return this.state.isForeground;
  }

  setForeground(isForeground: boolean): void {
    this.setState({ isForeground });
    this.notifyListeners();
  }

  /** Simulates leaving the app and returning to it. */
  reenterForeground(): void {
    this.setForeground(false);
    this.setForeground(true);
  }
}
