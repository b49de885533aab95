import fs from 'node:fs';
import path from 'node:path';
import { act, screen, waitFor } from '@testing-library/react-native';
import { STAND_IN_CREDENTIALS } from '../../dev/ig-stand-in/credentials';
import { MAX_BACKUP_BYTES } from '../../src/domain/backup/backup-file';
import { eraseAllData } from '../../src/state/connection';
import { serializeMoney } from '../builders/domain';
import { connectStore } from '../harness/launch-store';
import {
  getRenderedStore,
  openTab,
  press,
  renderApp,
  renderConnectedApp,
  waitForSync,
} from '../harness/render-app';
import { createTestEnvironment } from '../harness/test-environment';

const FIXTURE_TEXT = fs.readFileSync(path.join(__dirname, '../fixtures/backup-v1.json'), 'utf8');

const createFile = (text) => ({ sizeBytes: Buffer.byteLength(text), readText: async () => text });
const rejectWithFault = () => Promise.reject(new Error('fault'));

async function openBackup(options = {}) {
  const environment = await renderConnectedApp({ fixture: 'one-long', ...options });
  await openTab('Account');
  await press('Back up and restore');
  return environment;
}

async function shareBackup({ device }) {
  await press('Make a backup');
  await waitFor(() => expect(screen.getByRole('button', { name: 'Make a backup' })).toBeEnabled());
  return device.state.sharedFile.text;
}

async function pickFile({ device }, file) {
  device.state.fileToPick = file;
  await press('Restore a backup');
}

async function restoreText(environment, text) {
  await pickFile(environment, createFile(text));
  await press('Restore');
  await screen.findByText('Backup restored');
  await waitForSync();
}

test('backup, erase, restore and connect give the same free to trade', async () => {
  const environment = await openBackup({ covers: { POSITION1: 4000 } });
  const { app } = environment;
  const text = await shareBackup(environment);
  await act(() => eraseAllData(app));
  await restoreText(environment, text);
  await act(() => connectStore(app));
  expect(serializeMoney(app.state.getState().summary.funds.freeFunds)).toBe('2250.00');
});

test('a backup restored from Welcome applies once the account is connected', async () => {
  const environment = await createTestEnvironment({ fixture: 'one-long' });
  await renderApp(environment);
  await press('New phone? Restore a backup');
  await restoreText(environment, FIXTURE_TEXT);
  const app = getRenderedStore();
  await act(() => connectStore(app));
  expect(serializeMoney(app.state.getState().summary.funds.totalCover)).toBe('2000.00');
});

test('a backup holds no credential', async () => {
  const text = await shareBackup(await openBackup({ covers: { POSITION1: 4000 } }));
  const { username, password, apiKey } = STAND_IN_CREDENTIALS.live;
  expect([username, password, apiKey].filter((secret) => text.includes(secret))).toEqual([]);
});

test('the preview shows a cover change before anything is written', async () => {
  const environment = await openBackup();
  const { data } = environment.app.state.getState();
  await pickFile(environment, createFile(FIXTURE_TEXT));
  expect(await screen.findByLabelText('FTSE 100, from None to £2,000.00')).toBeOnTheScreen();
  expect(environment.app.state.getState().data).toBe(data);
});

test('a backup of the current data has nothing to restore', async () => {
  const environment = await openBackup({ covers: { POSITION1: 4000 } });
  await pickFile(environment, createFile(await shareBackup(environment)));
  expect(await screen.findByText('Nothing to restore')).toBeOnTheScreen();
});

test('a failed write restores nothing', async () => {
  const environment = await openBackup();
  const { data } = environment.app.state.getState();
  environment.storageFaults.save = true;
  await pickFile(environment, createFile(FIXTURE_TEXT));
  await press('Restore');
  await screen.findByText(/^Couldn’t save to this phone/);
  expect(environment.app.state.getState().data).toBe(data);
});

test('restored alerts without permission are explained on the Account tab', async () => {
  const environment = await renderConnectedApp({ fixture: 'one-long' });
  environment.device.state.isPermissionGranted = false;
  await openTab('Account');
  await press('Back up and restore');
  await restoreText(environment, FIXTURE_TEXT);
  expect(
    screen.getByText('No alert can show until you allow them.', { includeHiddenElements: true }),
  ).toBeOnTheScreen();
});

test.each([
  ['That file is empty', createFile(' ')],
  ['That isn’t a backup from this app', createFile('Date,Amount')],
  ['That backup is damaged', createFile(FIXTURE_TEXT.slice(0, 500))],
  [
    'That backup is from a newer version',
    createFile(FIXTURE_TEXT.replace('"version": 1', '"version": 2')),
  ],
  ['That backup was saved in another text encoding', createFile([...FIXTURE_TEXT].join('\0'))],
  ['That file is over 5 MB', { sizeBytes: MAX_BACKUP_BYTES + 1, readText: rejectWithFault }],
  ['Couldn’t read that file', { sizeBytes: 10, readText: rejectWithFault }],
])('a refused file is explained: %s', async (title, file) => {
  await pickFile(await openBackup(), file);
  expect(await screen.findByText(title)).toBeOnTheScreen();
});

test('a failure to share is explained', async () => {
  const { device } = await openBackup();
  device.services.fileExchange.shareFile = rejectWithFault;
  await press('Make a backup');
  expect(await screen.findByText('Couldn’t share the backup')).toBeOnTheScreen();
});
