import { ROOT_KEY, ROOT_MIRROR_KEY } from '../../src/database/keys';
import type { FakeStorage } from './FakeStorage';

export function corruptRoots(storage: FakeStorage): void {
  storage.setString(ROOT_KEY, '{');
  storage.setString(ROOT_MIRROR_KEY, '{');
}
