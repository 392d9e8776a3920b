import type { Spec } from '../../../src/platform/specs/NativeDriveAuthAndroid';

/** Like Google Play services, returns a cached token until it is cleared. */
export class FakeDriveAuth implements Spec {
  rejectionCode: string | null = null;
  interactiveRequestCount = 0;
  private tokenNumber = 1;

  async getAccessToken(isInteractive: boolean) {
    this.interactiveRequestCount += Number(isInteractive);
    if (this.rejectionCode !== null) {
      throw Object.assign(new Error('simulated rejection'), {
        code: this.rejectionCode,
      });
    }
    return `token${this.tokenNumber}`;
  }

  async clearAccessToken(accessToken: string) {
    if (accessToken === `token${this.tokenNumber}`) {
      this.tokenNumber += 1;
    }
  }
}
