import type { HapticEffect, Haptics } from '../../src/services/Haptics';

export class FakeHaptics implements Haptics {
  readonly effects: HapticEffect[] = [];

  playEffect(effect: HapticEffect): void {
    this.effects.push(effect);
  }
}
