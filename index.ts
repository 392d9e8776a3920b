// Must load before nanoid, because Hermes has no `crypto.getRandomValues`.
import 'react-native-get-random-values';
import { createElement, type ReactElement } from 'react';
import { AppRegistry } from 'react-native';
import { App } from './App';
import { name as appName } from './app.json';
import { createServices } from './src/platform/createServices';
import { registerBackgroundTasks } from './src/platform/registerBackgroundTasks';
import { createRuntime } from './src/runtime/createRuntime';

const services = createServices();
const runtime = createRuntime(services);

function Root(): ReactElement {
  return createElement(App, { runtime });
}

runtime.start();
registerBackgroundTasks(runtime.start).catch((error: unknown) =>
  services.logError('Background refresh is unavailable', error),
);
AppRegistry.registerComponent(appName, () => Root);
