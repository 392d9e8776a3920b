import type { Root } from 'react-dom/client';
import { deleteValues, openCloud } from '../browser/persistence';
import { Preview } from './Preview';
import './preview.css';

export async function openPreview(root: Root): Promise<void> {
  async function resetPreview(): Promise<void> {
    // Unmounting stops the phones, which would otherwise save their state again.
    root.unmount();
    await deleteValues('');
    window.location.assign(window.location.pathname);
  }

  window.sharedCloud = await openCloud();
  root.render(<Preview onReset={resetPreview} />);
}
