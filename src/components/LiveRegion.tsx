import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';

interface LiveRegionProps extends ViewProps {
  /** What VoiceOver says. TalkBack reads the children. */
  readonly announcement?: string | null;
}

/** Content that a screen reader speaks when it appears or changes. */
export function LiveRegion({
  announcement,
  ...viewProps
}: LiveRegionProps): ReactElement {
  useAnnouncement(announcement);
  // React Native flattens away a view that only has layout and a role or `aria-live`.
  return <View {...viewProps} aria-live="polite" collapsable={false} />;
}
