import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  createFakeServices,
  type FakeServices,
} from '../../../dev/fakes/createFakeServices';
import { startTestApp } from '../../support/TestApp';
import { renderApp } from './renderApp';

/** Starts the app on its Settings tab. `configureServices` runs before the launch. */
export async function renderSettings(
  configureServices?: (services: FakeServices) => void,
) {
  const services = createFakeServices();
  configureServices?.(services);
  const app = await startTestApp(services);
  await renderApp(app);
  const tab = screen.getByRole('tab', { name: 'Settings' });
  await act(async () => fireEvent.press(tab));
  return app;
}
