import { MAX_BACKUP_BYTES, type BackupRefusal } from '../domain/backup/backup-file';
import type { ProblemText } from './problem-text';

const SIZE_LIMIT_TEXT = `${MAX_BACKUP_BYTES / 1_000_000} MB`;

export const READ_FAILURE_TEXT: ProblemText = {
  title: 'Couldn’t read that file',
  remedy: 'If it’s in cloud storage, download it to this phone, then choose it again.',
};

export const SHARE_FAILURE_TEXT: ProblemText = {
  title: 'Couldn’t share the backup',
  remedy: 'No backup was made. Check that the phone has some storage free, then try again.',
};

function formatDamage(field: string | null): string {
  return field === null
    ? 'It was cut short or edited.'
    : `A value in it is missing or invalid (${field}).`;
}

/** Explains why a picked file cannot be restored. */
export function formatRestoreRefusal(refusal: BackupRefusal): ProblemText {
  switch (refusal.reason) {
    case 'empty':
      return { title: 'That file is empty', remedy: 'Check that it has finished downloading.' };
    case 'tooLarge':
      return {
        title: `That file is over ${SIZE_LIMIT_TEXT}`,
        remedy: 'No backup from this app is that large. Choose another file.',
      };
    case 'notBackup':
      return {
        title: 'That isn’t a backup from this app',
        remedy: 'Look for a file whose name starts with “position-tracker-backup”.',
      };
    case 'wrongEncoding':
      return {
        title: 'That backup was saved in another text encoding',
        remedy: 'Choose the original file, or save this one again as UTF-8.',
      };
    case 'newerVersion':
      return {
        title: 'That backup is from a newer version',
        remedy: 'Update the app, then choose it again.',
      };
    case 'damaged':
      return {
        title: 'That backup is damaged',
        remedy: `${formatDamage(refusal.field)} Nothing was restored. Choose another copy.`,
      };
  }
}

/** Explains why the stored data cannot be written as a backup file. */
export function formatShareRefusal(refusal: BackupRefusal): ProblemText {
  const cause =
    refusal.reason === 'damaged'
      ? `A saved value is invalid (${refusal.field})`
      : `It would be over ${SIZE_LIMIT_TEXT}`;
  return { title: 'Couldn’t make a backup', remedy: `${cause}, so it couldn’t be restored.` };
}
