import { createDriveSyncStore } from '../../../src/platform/drive/createDriveSyncStore';
import { FakeDriveAuth } from './FakeDriveAuth';
import { MockDriveServer } from './MockDriveServer';

const runningServers: MockDriveServer[] = [];

afterEach(() =>
  Promise.all(runningServers.splice(0).map(server => server.stop())),
);

export async function startMockDrive() {
  const server = new MockDriveServer();
  const baseUrl = await server.start();
  runningServers.push(server);
  const auth = new FakeDriveAuth();
  const createStore = () => createDriveSyncStore({ auth, baseUrl });
  return { server, auth, createStore, store: createStore() };
}
