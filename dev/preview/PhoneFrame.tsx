import { useEffect, useRef, useState, type ReactElement } from 'react';
import { DEVICE_LAUNCH_EVENT, type Device } from '../browser/Device';
import type { AddressParameters } from '../browser/parameters';
import { BackgroundOverlay } from './BackgroundOverlay';
import './phoneFrame.css';
import { StatusBar } from './StatusBar';
import { useFitScale } from './useFitScale';
import { WINDOW_PRESETS } from './windowPresets';

interface PhoneFrameProps {
  readonly deviceId: string;
  readonly title: string;
  /** Read on mount only, because changing the iframe's address relaunches the app. */
  readonly initialQuery: URLSearchParams;
  readonly parameters: AddressParameters;
  readonly device: Device | null;
  onDeviceChange(device: Device | null): void;
}

export function PhoneFrame({
  deviceId,
  title,
  initialQuery,
  parameters,
  device,
  onDeviceChange,
}: PhoneFrameProps): ReactElement {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [source] = useState(`?${initialQuery}&bare`);
  const { theme, textScale } = parameters;
  const preset = WINDOW_PRESETS[parameters.window];
  const { width, height, insetTop, insetBottom, cornerRadius } = preset;
  const scale = useFitScale(preset);

  useEffect(() => {
    const frame = frameRef.current;
    const handleLaunch = (): void =>
      onDeviceChange(frame?.contentWindow?.bide ?? null);
    frame?.addEventListener(DEVICE_LAUNCH_EVENT, handleLaunch);
    return () => {
      frame?.removeEventListener(DEVICE_LAUNCH_EVENT, handleLaunch);
      onDeviceChange(null);
    };
  }, [onDeviceChange]);

  useEffect(() => {
    if (device === null) {
      return; // The iframe may have no document yet.
    }
    const rootStyle = frameRef.current?.contentDocument?.documentElement?.style;
    rootStyle?.setProperty('--inset-top', `${insetTop}px`);
    rootStyle?.setProperty('--inset-bottom', `${insetBottom}px`);
    device.setTheme(theme);
    device.services.systemPreferences.setPreferences({ fontScale: textScale });
  }, [device, insetTop, insetBottom, theme, textScale]);

  return (
    <div
      className="phone"
      style={{ width: width * scale, height: height * scale }}
    >
      <div
        className="phone-screen"
        style={{ width, height, scale, borderRadius: cornerRadius }}
      >
        <iframe ref={frameRef} name={deviceId} title={title} src={source} />
        {device && insetTop > 0 && (
          <StatusBar clock={device.services.clock} height={insetTop} />
        )}
        {insetBottom > 0 && <div className="home-bar" />}
        {device && <BackgroundOverlay lifecycle={device.services.lifecycle} />}
      </div>
    </div>
  );
}
