import fs from 'node:fs';
import { BACKUP_FIXTURE_PATH, pickBackupFile } from '../support/backup';

async function openAccount(preview, options) {
  await preview.connect(options);
  await preview.openTab('Account');
}

async function openPage(preview, name, options) {
  await openAccount(preview, options);
  await preview.press(name);
}

const toggleAlert = ({ page }, name) => page.getByRole('switch', { name }).click();

function buildBackupFile(coverCount) {
  const backup = JSON.parse(fs.readFileSync(BACKUP_FIXTURE_PATH, 'utf8'));
  const [account] = backup.accounts;
  account.covers = Array.from({ length: coverCount }, (_, index) => ({
    ...account.covers[0],
    dealId: `POSITION${index + 1}`,
    amount: String(1000 + 25 * index),
  }));
  const buffer = Buffer.from(JSON.stringify(backup));
  return { name: 'backup.json', mimeType: 'application/json', buffer };
}

export const scenes = {
  filled: async (preview) => {
    await openAccount(preview, { fixture: 'default', accountName: 'Spread bet' });
    await toggleAlert(preview, 'Near close-out');
    await preview.waitForText('Warn within 5%');
  },
  stale: async (preview) => {
    await preview.connect({ fixture: 'default', accountName: 'Spread bet' });
    preview.ig.injectFault({ name: 'offline' });
    await preview.refresh();
    await preview.openTab('Account');
    await preview.waitForText('Alerts');
  },
  'alert-level-error': async (preview) => {
    await openAccount(preview);
    await toggleAlert(preview, 'Near close-out');
    await preview.press('Warn within');
    await preview.getField('Warn within').fill('150');
    await preview.press('Save');
    await preview.press('Erase all data');
    await preview.waitForText('Erase all data?');
  },
  'permission-refused': async (preview) => {
    await openAccount(preview, { search: '&notifications=refused', environment: 'demo' });
    await toggleAlert(preview, 'On margin call');
    await preview.waitForText('Notifications are blocked');
    await preview.press('Disconnect from IG');
    await preview.waitForText('Disconnect from IG?');
  },
  disconnected: async (preview) => {
    await openPage(preview, 'Disconnect from IG');
    await preview.press(/^Disconnect$/);
    await preview.waitForText('Disconnected from IG');
  },
  erased: async (preview) => {
    await openPage(preview, 'Erase all data');
    await preview.press(/^Erase$/);
    await preview.waitForText('All data erased');
  },
  example: async (preview) => {
    await preview.openExample();
    await preview.openTab('Account');
    await preview.waitForText('Alerts');
  },
  widgets: async (preview) => {
    await openPage(preview, 'Widgets');
    await preview.waitForText('Home screen');
  },
  'widgets-margin-call': async (preview) => {
    await openPage(preview, 'Widgets', { fixture: 'margin-call', environment: 'demo' });
    await preview.waitForText('Home screen');
  },
  'widgets-extreme-stale': async (preview) => {
    await openPage(preview, 'Widgets', { fixture: 'extreme' });
    preview.ig.injectFault({ name: 'offline' });
    await preview.page.clock.setFixedTime(Date.now() + 20 * 60_000);
    await preview.waitForText(/^Out of date/);
  },
  'widgets-disconnected': async (preview) => {
    await openPage(preview, 'Disconnect from IG');
    await preview.press(/^Disconnect$/);
    await preview.waitForText('Disconnected from IG');
    await preview.press('Widgets');
    await preview.waitForText('Home screen');
  },
  'backup-new-phone': async (preview) => {
    await preview.open();
    await preview.press('New phone? Restore a backup');
    await preview.waitForText('In the file');
  },
  'backup-refused': async (preview) => {
    await openPage(preview, 'Back up and restore');
    const file = { name: 'photo.json', mimeType: 'application/json', buffer: Buffer.from('{}') };
    await pickBackupFile(preview, file);
    await preview.waitForText('That isn’t a backup from this app');
  },
  'restore-review': async (preview) => {
    await openPage(preview, 'Back up and restore');
    await pickBackupFile(preview, BACKUP_FIXTURE_PATH);
    await preview.waitForText('Restore this backup?');
  },
  'restore-many-covers': async (preview) => {
    await openPage(preview, 'Back up and restore', { fixture: 'large' });
    await pickBackupFile(preview, buildBackupFile(200));
    await preview.waitForText('Restore this backup?');
  },
  privacy: async (preview) => {
    await openPage(preview, 'Privacy');
    await preview.waitForText('No data is collected');
  },
};
