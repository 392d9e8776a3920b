import { Linking } from 'react-native';
import type { Subscribable } from '../services/Subscribable';
import { toUnsubscribe } from './toUnsubscribe';

const HOME_URL = 'bide://home';

/** A cold start needs no handling, because Home is the initial route. */
export const homeLink: Subscribable = {
  subscribe: listener =>
    toUnsubscribe(
      Linking.addEventListener('url', ({ url }) => {
        if (url === HOME_URL) {
          listener();
        }
      }),
    ),
};
