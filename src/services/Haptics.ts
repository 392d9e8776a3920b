export type HapticEffect = 'success' | 'warning' | 'selection';

export interface Haptics {
  playEffect(effect: HapticEffect): void;
}
