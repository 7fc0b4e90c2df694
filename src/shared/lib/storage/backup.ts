import { z } from 'zod';

import { MAX_BACKUP_MEGABYTES } from '@/shared/domain/limits';

import { AppError } from '../errors';
import {
  type AppData,
  assertWithinLimits,
  COLLECTIONS,
  USER_COLLECTION_NAMES,
  type UserData,
} from './appData';
import { decodeCollection, encodeCollection } from './collection';
import { parseJson } from './json';

const BACKUP_FORMAT = 'downslope-backup';
const BACKUP_VERSION = 1;
const BYTES_PER_MEGABYTE = 1024 * 1024;

const backupSchema = z.looseObject({ format: z.literal(BACKUP_FORMAT), version: z.int().min(1) });

export function assertBackupSize(byteCount: number): void {
  if (byteCount > MAX_BACKUP_MEGABYTES * BYTES_PER_MEGABYTE) {
    throw new AppError('backupOversized', `byteCount is ${byteCount}`);
  }
}

/** Entries outlive their loans only when the stored loans were unreadable. */
function removeOrphanEntries({ loans, entries }: UserData): UserData['entries'] {
  const loanIds = new Set(loans.map((loan) => loan.id));
  return entries.filter((entry) => loanIds.has(entry.loanId));
}

export function serializeBackup(source: AppData, exportedAt: string): string {
  const data: AppData = { ...source, entries: removeOrphanEntries(source) };
  const encodeByName = <Name extends keyof UserData>(name: Name): [Name, unknown] => [
    name,
    encodeCollection(COLLECTIONS[name], data[name]),
  ];
  const text = JSON.stringify({
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    exportedAt,
    ...Object.fromEntries(USER_COLLECTION_NAMES.map(encodeByName)),
  });
  assertBackupSize(new TextEncoder().encode(text).length);
  return text;
}

/** Validates the whole file, and throws an AppError that names the cause. */
export function parseBackup(text: string): UserData {
  const json = parseJson(text.trim());
  if (json === undefined && text.includes(BACKUP_FORMAT)) {
    throw new AppError('backupTruncated', 'malformed JSON');
  }

  const { data: backup } = backupSchema.safeParse(json);
  if (!backup) throw new AppError('backupForeign', `format is not "${BACKUP_FORMAT}"`);
  if (backup.version > BACKUP_VERSION) {
    throw new AppError('backupNewer', `version is ${backup.version}`);
  }

  const decodeByName = <Name extends keyof UserData>(name: Name): AppData[Name] => {
    const result = decodeCollection(COLLECTIONS[name], backup[name]);
    if (result.status === 'newer') throw new AppError('backupNewer', `collection "${name}"`);
    if (result.status === 'unreadable') {
      throw new AppError('backupInvalid', [name, ...result.path].join('.'));
    }
    return result.data;
  };
  const data = {
    loans: decodeByName('loans'),
    settings: decodeByName('settings'),
    scenarios: decodeByName('scenarios'),
    runs: decodeByName('runs'),
    entries: decodeByName('entries'),
  };
  assertWithinLimits(data);
  if (removeOrphanEntries(data).length < data.entries.length) {
    throw new AppError('backupInvalid', 'entries.loanId');
  }
  return data;
}
