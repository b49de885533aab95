import {
  createBackupFileName,
  createBackupText,
  MAX_BACKUP_BYTES,
  parseBackup,
  type BackupRefusal,
  type ParseBackupResult,
} from '../domain/backup/backup-file';
import type { Backup } from '../domain/backup/backup-schema';
import { applyRestore } from '../domain/backup/restore';
import { commitData, type AppStore } from './app-store';
import { syncAccount } from './sync/sync-account';

/** Opens the share sheet with a backup file. Resolves to a refusal if none can be written. */
export async function shareBackup({ state, services }: AppStore): Promise<BackupRefusal | null> {
  const now = services.clock.getTime();
  const result = createBackupText(state.getState().data, now);
  if (!result.isValid) return result.refusal;
  await services.fileExchange.shareFile(createBackupFileName(now), result.text);
  return null;
}

/** Resolves to null when the user picks no file. An oversized file is refused unread. */
export async function pickBackup({ services }: AppStore): Promise<ParseBackupResult | null> {
  const file = await services.fileExchange.pickFile();
  if (!file) return null;
  if (file.sizeBytes > MAX_BACKUP_BYTES) return { isValid: false, refusal: { reason: 'tooLarge' } };
  return parseBackup(await file.readText());
}

export async function restoreBackup(app: AppStore, backup: Backup): Promise<void> {
  await commitData(app, (data) => applyRestore(data, backup));
  void syncAccount(app);
}
