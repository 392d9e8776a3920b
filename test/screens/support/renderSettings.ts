import {
  createFakeServices,
  type FakeServices,
} from '../../../dev/fakes/createFakeServices';
import { startTestApp } from '../../support/TestApp';
import { pressTab, renderApp } from './renderApp';

/** Starts the app on its Settings tab. `configureServices` runs before the launch. */
export async function renderSettings(
  configureServices?: (services: FakeServices) => void,
) {
  const services = createFakeServices();
  configureServices?.(services);
  const app = await startTestApp(services);
  await renderApp(app);
  await pressTab('Settings');
  return app;
}
