import { createNativeTextFiles } from '../../../src/platform/ios/createNativeTextFiles';

function createFixture() {
  const nativeModule = {
    writeTemporaryFile: jest.fn(),
    readFile: jest.fn(),
    deleteFile: jest.fn(),
  };
  return { nativeModule, textFiles: createNativeTextFiles(nativeModule) };
}

it('passes a leading byte-order mark as a flag', async () => {
  const { nativeModule, textFiles } = createFixture();

  await textFiles.writeTemporaryFile('history.csv', '\ufeffCafé');

  expect(nativeModule.writeTemporaryFile).toHaveBeenCalledWith(
    'history.csv',
    'Café',
    true,
  );
});

it('leaves U+FEFF inside the text unchanged', async () => {
  const { nativeModule, textFiles } = createFixture();

  await textFiles.writeTemporaryFile('backup.json', '"\ufeffCafé"');

  expect(nativeModule.writeTemporaryFile).toHaveBeenCalledWith(
    'backup.json',
    '"\ufeffCafé"',
    false,
  );
});
