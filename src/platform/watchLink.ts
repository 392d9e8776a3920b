import type { WatchLink } from '../services/WatchLink';
import NativeWatchLink from './specs/NativeWatchLink';
import { toUnsubscribe } from './toUnsubscribe';

export const watchLink: WatchLink = {
  getStatus: () => NativeWatchLink.getStatus(),
  readSnapshot: () => NativeWatchLink.readSnapshot(),
  publishSnapshot: json => NativeWatchLink.publishSnapshot(json),
  readInbox: () => NativeWatchLink.readInbox(),
  removeInboxEntries: entryIds => NativeWatchLink.removeInboxEntries(entryIds),
  subscribe: listener => toUnsubscribe(NativeWatchLink.onInboxChange(listener)),
};
