import path from 'node:path';

export const BACKUP_FIXTURE_PATH = path.join(__dirname, '../../fixtures/backup-v1.json');

/** Presses "Restore a backup" and picks `file`: a path, or Playwright's file payload. */
export async function pickBackupFile({ page, press }, file) {
  const chooser = page.waitForEvent('filechooser');
  await press('Restore a backup');
  await (await chooser).setFiles(file);
}
