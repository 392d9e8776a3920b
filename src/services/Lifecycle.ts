import type { Subscribable } from './Subscribable';

export interface Lifecycle extends Subscribable {
  isForeground(): boolean;
}
