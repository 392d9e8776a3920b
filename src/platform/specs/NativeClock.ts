import type { CodegenTypes, TurboModule } from 'react-native';
import { TurboModuleRegistry } from 'react-native';

export interface Spec extends TurboModule {
  /** IANA name of the device's current zone. */
  getTimeZoneId(): string;
  /** Milliseconds east of UTC in the current zone at `timestamp` (epoch milliseconds). */
  getUtcOffset(timestamp: number): number;
  /** 0 is Sunday. */
  getFirstWeekday(): number;
  /** Emits when the system time is set or the zone changes. */
  readonly onTimeChange: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeClock');
