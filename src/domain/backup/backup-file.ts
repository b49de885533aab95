import { format } from 'date-fns/format';
import * as v from 'valibot';
import type { StoredData } from '../stored-data';
import type { Timestamp } from '../time';
import {
  BACKUP_FORMAT,
  BACKUP_VERSION,
  BackupHeaderSchema,
  BackupSchema,
  NewerVersionSchema,
  type Backup,
} from './backup-schema';

export const MAX_BACKUP_BYTES = 5_000_000;

export type BackupRefusal =
  | { reason: 'empty' | 'tooLarge' | 'notBackup' | 'wrongEncoding' | 'newerVersion' }
  /** `field` is a path such as "accounts.0.covers.2.amount", or null if the JSON is malformed. */
  | { reason: 'damaged'; field: string | null };

interface Refused {
  isValid: false;
  refusal: BackupRefusal;
}

export type ParseBackupResult = { isValid: true; backup: Backup } | Refused;

export type CreateBackupResult = { isValid: true; text: string } | Refused;

function createRefusal(refusal: BackupRefusal): Refused {
  return { isValid: false, refusal };
}

function isTooLarge(text: string): boolean {
  return new TextEncoder().encode(text).length > MAX_BACKUP_BYTES;
}

function validateBackup(content: unknown): ParseBackupResult {
  if (!v.is(BackupHeaderSchema, content)) return createRefusal({ reason: 'notBackup' });
  if (v.is(NewerVersionSchema, content)) return createRefusal({ reason: 'newerVersion' });

  const result = v.safeParse(BackupSchema, content, { abortEarly: true });
  if (result.success) return { isValid: true, backup: result.output };
  return createRefusal({ reason: 'damaged', field: v.getDotPath(result.issues[0]) });
}

export function parseBackup(text: string): ParseBackupResult {
  if (isTooLarge(text)) return createRefusal({ reason: 'tooLarge' });

  // `trim` also removes a byte order mark, which `JSON.parse` rejects.
  const json = text.trim();
  if (json === '') return createRefusal({ reason: 'empty' });

  let content: unknown;
  try {
    content = JSON.parse(json);
  } catch {
    if (json.includes(BACKUP_FORMAT)) return createRefusal({ reason: 'damaged', field: null });
    // UTF-16 that was decoded as UTF-8 has a NUL beside each ASCII character.
    const isUtf16 = json.replaceAll('\0', '').includes(BACKUP_FORMAT);
    return createRefusal({ reason: isUtf16 ? 'wrongEncoding' : 'notBackup' });
  }
  return validateBackup(content);
}

/** Refuses `data` whose file `parseBackup` would refuse. */
export function createBackupText(data: StoredData, now: Timestamp): CreateBackupResult {
  // Validation drops every key that the schema does not list, and with them all broker data.
  const result = validateBackup({
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    createdAt: now,
    settings: data.settings,
    scenarios: data.scenarios,
    accounts: Object.entries(data.accounts).map(([accountKey, accountData]) => ({
      accountKey,
      ...accountData,
    })),
  });
  if (!result.isValid) return result;

  const text = JSON.stringify(result.backup);
  return isTooLarge(text) ? createRefusal({ reason: 'tooLarge' }) : { isValid: true, text };
}

/** Uses local time, and no character that a file system reserves. */
export function createBackupFileName(now: Timestamp): string {
  return `position-tracker-backup-${format(now, 'yyyy-MM-dd-HHmm')}.json`;
}
