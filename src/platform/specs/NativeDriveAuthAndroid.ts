import type { TurboModule } from 'react-native';
import { TurboModuleRegistry } from 'react-native';

export interface Spec extends TurboModule {
  /**
   * Returns an OAuth token for the `drive.appdata` scope. Shows the consent screen only if
   * `isInteractive`. Rejects with code `unavailable`, `consentRequired`, `offline` or `failed`.
   */
  getAccessToken(isInteractive: boolean): Promise<string>;
  /** Evicts a token that Drive answered with HTTP 401. */
  clearAccessToken(accessToken: string): Promise<void>;
}

export default TurboModuleRegistry.get<Spec>('NativeDriveAuthAndroid');
