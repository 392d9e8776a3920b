import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useIsForeground } from '../../../hooks/useIsForeground';
import { useServices } from '../../../hooks/useServices';
import type { WatchStatus } from '../../../services/WatchLink';

/** Queries again whenever the screen comes into view, since the watch app is installed elsewhere. */
export function useWatchStatus(): WatchStatus | 'checking' {
  const services = useServices();
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const [status, setStatus] = useState<WatchStatus | 'checking'>('checking');

  useEffect(() => {
    if (isFocused && isForeground) {
      services.watch.getStatus().then(setStatus, (error: unknown) => {
        services.logError('Reading the watch status failed', error);
        setStatus('unavailable');
      });
    }
  }, [services, isFocused, isForeground]);

  return status;
}
