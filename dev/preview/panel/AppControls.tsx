import type { ReactElement } from 'react';
import type { NotificationPermission } from '../../../src/services/Reminders';
import type { Device } from '../../browser/Device';
import { useFakeState } from '../useFakeState';
import { Segments } from './Segments';
import { StorageControl } from './StorageControl';

interface AppControlsProps {
  readonly device: Device;
}

export function AppControls({ device }: AppControlsProps): ReactElement {
  const { lifecycle, reminders, storage } = device.services;
  const { permission } = useFakeState(reminders);
  const { isForeground } = useFakeState(lifecycle);

  function selectPermission(selected: NotificationPermission): void {
    reminders.setPermission(selected);
    if (isForeground) {
      // On a phone, changing the permission means leaving for system settings and returning.
      lifecycle.reenterForeground();
    }
  }

  return (
    <section aria-label="App">
      <h2>App</h2>
      <Segments
        label="Load sample"
        options={[
          ['demo', 'Demo'],
          ['usual', 'Usual'],
          ['large', 'Large'],
        ]}
        onSelect={device.loadSample}
      />
      <Segments
        label="Notifications"
        options={[
          ['notAsked', 'Ask'],
          ['granted', 'Allow'],
          ['denied', 'Deny'],
        ]}
        value={permission}
        onSelect={selectPermission}
      />
      <StorageControl storage={storage} />
      <div className="control">
        <span>Process</span>
        <div className="actions">
          <button onClick={() => lifecycle.setForeground(!isForeground)}>
            {isForeground ? 'Background' : 'Foreground'}
          </button>
          <button onClick={device.relaunchApp}>Relaunch</button>
        </div>
      </div>
    </section>
  );
}
