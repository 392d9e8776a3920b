import { useEffect, useState } from 'react';
import type { BrowserServices } from '../browser/Device';
import { persistFake } from '../browser/persistence';
import { FakeWatchConnection } from './FakeWatchConnection';

async function openConnection({
  clock,
  watch,
}: BrowserServices): Promise<FakeWatchConnection> {
  const connection = new FakeWatchConnection(clock, watch);
  await Promise.all([
    persistFake('watch/connection', connection),
    persistFake('watch/state', connection.watch),
  ]);
  return connection;
}

/** Returns the watch that is paired with the phone of `services`, or null while it loads. */
export function useWatchConnection(
  services: BrowserServices,
): FakeWatchConnection | null {
  const [connection, setConnection] = useState<FakeWatchConnection | null>(
    null,
  );
  useEffect(() => {
    openConnection(services).then(setConnection);
  }, [services]);
  useEffect(() => connection?.startDelivery(), [connection]);
  return connection;
}
