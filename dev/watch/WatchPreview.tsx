import type { ReactElement } from 'react';
import type { Device } from '../browser/Device';
import { useWatchConnection } from './useWatchConnection';
import './watch.css';
import { WatchControls } from './WatchControls';
import { WatchFace } from './WatchFace';

export function WatchPreview({
  phone,
}: {
  readonly phone: Device;
}): ReactElement {
  const connection = useWatchConnection(phone.services);
  return (
    <section aria-label="Watch">
      <h2>Watch</h2>
      <div className="watch">
        {connection && (
          <>
            <WatchFace watch={connection.watch} phone={phone} />
            <WatchControls connection={connection} />
          </>
        )}
      </div>
    </section>
  );
}
