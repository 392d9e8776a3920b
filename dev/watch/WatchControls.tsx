import type { ReactElement } from 'react';
import { useFakeState } from '../preview/useFakeState';
import type { FakeWatchConnection } from './FakeWatchConnection';

export function WatchControls({
  connection,
}: {
  readonly connection: FakeWatchConnection;
}): ReactElement {
  const { isReachable } = useFakeState(connection);
  const { queue } = useFakeState(connection.watch);
  return (
    <div className="watch-controls">
      <label className="surface-toggle">
        <input
          type="checkbox"
          checked={isReachable}
          onChange={event => connection.setReachable(event.target.checked)}
        />
        Phone in reach
      </label>
      <button onClick={() => connection.watch.restartApp()}>Restart</button>
      <button onClick={() => connection.reinstallWatchApp()}>Reinstall</button>
      <p>Queued: {queue.entries.length}</p>
    </div>
  );
}
