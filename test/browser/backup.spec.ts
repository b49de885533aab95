import { expect } from '@playwright/test';
import { BACKUP_FIXTURE_PATH, pickBackupFile } from './support/backup';
import { test } from './support/preview';

async function restoreFile(preview, filePath) {
  await pickBackupFile(preview, filePath);
  await preview.press(/^Restore$/);
  await preview.waitForText('Backup restored');
}

test('a downloaded backup restores the covers after an erase', async ({ preview }) => {
  const { page, press } = preview;
  await preview.connect({ fixture: 'one-long' });
  await preview.openTab('Account');
  await press('Back up and restore');
  await restoreFile(preview, BACKUP_FIXTURE_PATH);
  const download = page.waitForEvent('download');
  await press('Make a backup');
  const backupPath = await (await download).path();

  await preview.goBack();
  await press('Erase all data');
  await press(/^Erase$/);
  await preview.waitForText('All data erased');

  await press('Back up and restore');
  await restoreFile(preview, backupPath);
  await press('Connect to broker');
  await preview.submitCredentials();
  await preview.openTab('Home');
  await expect(page.getByLabel(/^Set aside.*£2,000/).first()).toBeVisible();
});
