import type {
  Preferences,
  SystemPreferences,
} from '../../src/services/SystemPreferences';
import { StatefulFake } from './StatefulFake';

const DEFAULT_PREFERENCES: Preferences = {
  locale: 'en-US',
  currency: 'USD',
  uses24HourClock: false,
  firstWeekday: 0,
  isRightToLeft: false,
  fontScale: 1,
  isScreenReaderEnabled: false,
  isReduceMotionEnabled: false,
};

export class FakeSystemPreferences
  extends StatefulFake<Preferences>
  implements SystemPreferences
{
  constructor(overrides: Partial<Preferences> = {}) {
    super({ ...DEFAULT_PREFERENCES, ...overrides });
  }

  getPreferences(): Preferences {
    return this.state;
  }

  setPreferences(changes: Partial<Preferences>): void {
    this.setState(changes);
    this.notifyListeners();
  }
}
