import type { ReactElement } from 'react';
import type { FakeLifecycle } from '../fakes/FakeLifecycle';
import markUrl from '../mark.svg';
import { useFakeState } from './useFakeState';

interface BackgroundOverlayProps {
  readonly lifecycle: FakeLifecycle;
}

/** Covers the app with a launcher while it is in the background. */
export function BackgroundOverlay({
  lifecycle,
}: BackgroundOverlayProps): ReactElement | null {
  const { isForeground } = useFakeState(lifecycle);
  return isForeground ? null : (
    <button className="launcher" onClick={() => lifecycle.setForeground(true)}>
      <img src={markUrl} alt="" width={64} height={64} />
      Open Bide
    </button>
  );
}
