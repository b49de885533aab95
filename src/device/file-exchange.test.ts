import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { deleteTemporaryFiles, fileExchange } from './file-exchange';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

const getSharedFile = () => new File(shareAsync.mock.lastCall[0]);

function createPickedFile(text) {
  const file = new File(Paths.cache, 'DocumentPicker', 'picked.json');
  file.create({ intermediates: true });
  file.write(text);
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri: file.uri }] });
  return file;
}

afterEach(deleteTemporaryFiles);

test('shares a file with the given name and text', async () => {
  let sharedContent;
  shareAsync.mockImplementationOnce(async (uri) => {
    sharedContent = { name: new File(uri).name, text: await new File(uri).text() };
  });
  await fileExchange.shareFile('backup.json', '{"amount":"£1"}');
  expect(sharedContent).toEqual({ name: 'backup.json', text: '{"amount":"£1"}' });
});

test('keeps the shared file after the sheet closes on Android only', async () => {
  await fileExchange.shareFile('backup.json', '{}');
  expect(getSharedFile().exists).toBe(Platform.OS === 'android');
});

test('deletes a leftover shared file', async () => {
  await fileExchange.shareFile('backup.json', '{}');
  await deleteTemporaryFiles();
  expect(getSharedFile().exists).toBe(false);
});

test('resolves to null when the picker is cancelled', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await fileExchange.pickFile()).toBeNull();
});

test('reports the size and text of the picked file', async () => {
  createPickedFile('"£"');
  const pickedFile = await fileExchange.pickFile();
  expect([pickedFile.sizeBytes, await pickedFile.readText()]).toEqual([4, '"£"']);
});

test('deletes the picked copy once it is read', async () => {
  const file = createPickedFile('{}');
  await (await fileExchange.pickFile()).readText();
  expect(file.exists).toBe(false);
});

test('deletes a picked copy that was never read', async () => {
  const file = createPickedFile('{}');
  await deleteTemporaryFiles();
  expect(file.exists).toBe(false);
});
