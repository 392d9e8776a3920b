import { useCallback, useEffect, useState, type ReactElement } from 'react';
import { setTheme } from '../browser/colorScheme';
import {
  FIRST_DEVICE_ID,
  SECOND_DEVICE_ID,
  type Device,
} from '../browser/Device';
import markUrl from '../mark.svg';
import { WatchPreview } from '../watch/WatchPreview';
import { WidgetsPreview } from '../widgets/WidgetsPreview';
import { AppControls } from './panel/AppControls';
import { CloudControls } from './panel/CloudControls';
import { DisplayControls } from './panel/DisplayControls';
import { Segments } from './panel/Segments';
import { StoreControls } from './panel/StoreControls';
import { TimeControls } from './panel/TimeControls';
import './panel/panel.css';
import { PhoneFrame } from './PhoneFrame';
import { ReminderList } from './ReminderList';
import { useParameters } from './useParameters';

interface PreviewProps {
  onReset(): void;
}

/** The second phone starts empty, with the first one's clock and subscription. */
function getSecondPhoneQuery(firstDevice: Device): URLSearchParams {
  const query = new URLSearchParams(window.location.search);
  query.delete('sample');
  query.delete('now');
  query.set('tier', firstDevice.services.billing.getTier());
  return query;
}

export function Preview({ onReset }: PreviewProps): ReactElement {
  const [parameters, setParameter] = useParameters();
  const [firstDevice, setFirstDevice] = useState<Device | null>(null);
  const [secondDevice, setSecondDevice] = useState<Device | null>(null);
  const [selectedId, setSelectedId] = useState(FIRST_DEVICE_ID);
  const device =
    selectedId === SECOND_DEVICE_ID && secondDevice
      ? secondDevice
      : firstDevice;
  const isSecondPhoneLaunching =
    parameters.secondPhone && secondDevice === null;

  const advanceTime = useCallback(
    (durationMs: number) => {
      firstDevice?.advanceTime(durationMs);
      secondDevice?.advanceTime(durationMs);
    },
    [firstDevice, secondDevice],
  );

  useEffect(() => setTheme(parameters.theme), [parameters.theme]);

  useEffect(() => {
    if (firstDevice !== null && !isSecondPhoneLaunching) {
      window.bide = { ...firstDevice, advanceTime };
    }
  }, [firstDevice, isSecondPhoneLaunching, advanceTime]);

  return (
    <div className="preview">
      <main className="stage">
        <PhoneFrame
          deviceId={FIRST_DEVICE_ID}
          title="Phone 1"
          initialQuery={new URLSearchParams(window.location.search)}
          parameters={parameters}
          device={firstDevice}
          onDeviceChange={setFirstDevice}
        />
        {parameters.secondPhone && firstDevice && (
          <PhoneFrame
            deviceId={SECOND_DEVICE_ID}
            title="Phone 2"
            initialQuery={getSecondPhoneQuery(firstDevice)}
            parameters={parameters}
            device={secondDevice}
            onDeviceChange={setSecondDevice}
          />
        )}
        {device && (
          <div className="surfaces">
            <div className="companion-column">
              {firstDevice && <WatchPreview phone={firstDevice} />}
              <WidgetsPreview services={device.services} />
            </div>
            <div className="reminder-column">
              <ReminderList services={device.services} />
            </div>
          </div>
        )}
      </main>
      <aside className="panel" aria-label="Preview controls">
        <header>
          <img src={markUrl} alt="" width={28} height={28} />
          <h1>Bide preview</h1>
          <button className="reset" onClick={onReset}>
            Reset
          </button>
        </header>
        {secondDevice && (
          <Segments
            label="Control"
            options={[
              [FIRST_DEVICE_ID, 'Phone 1'],
              [SECOND_DEVICE_ID, 'Phone 2'],
            ]}
            value={selectedId}
            onSelect={setSelectedId}
          />
        )}
        {device && (
          <>
            <TimeControls
              clock={device.services.clock}
              onAdvance={advanceTime}
            />
            <AppControls device={device} />
            <StoreControls billing={device.services.billing} />
            <CloudControls syncStore={device.services.syncStore} />
          </>
        )}
        <DisplayControls parameters={parameters} onChange={setParameter} />
      </aside>
    </div>
  );
}
