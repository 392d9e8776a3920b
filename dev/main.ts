import { createRoot } from 'react-dom/client';
import { installColorScheme } from './browser/colorScheme';
import { parseParameters } from './browser/parameters';

const MIN_PREVIEW_WIDTH = 900;

async function openPage(): Promise<void> {
  const container = document.getElementById('root');
  if (container === null) {
    throw new Error('index.html has no element with id=root');
  }
  const root = createRoot(container);
  const parameters = parseParameters(window.location.search);
  // The imports below are dynamic because react-native-web queries the scheme as it loads.
  installColorScheme(parameters.theme);
  if (parameters.bare || window.innerWidth < MIN_PREVIEW_WIDTH) {
    const { launchDevice } = await import('./browser/launchDevice');
    await launchDevice(root, parameters);
  } else {
    const { openPreview } = await import('./preview/openPreview');
    await openPreview(root);
  }
}

openPage().catch((error: unknown) => {
  document.body.textContent = String(error);
  console.error(error);
});
