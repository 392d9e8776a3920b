import { AppState } from 'react-native';
import type { Lifecycle } from '../services/Lifecycle';
import { toUnsubscribe } from './toUnsubscribe';

export const appLifecycle: Lifecycle = {
  // On iOS, `inactive` is still on screen: behind a system prompt or in the app switcher.
  isForeground: () =>
    AppState.currentState === 'active' || AppState.currentState === 'inactive',
  subscribe: listener =>
    toUnsubscribe(AppState.addEventListener('change', listener)),
};
