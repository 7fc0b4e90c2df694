import { assertBackupSize, parseBackup, serializeBackup } from '@/shared/lib/storage/backup';

import formatOneBackup from '../fixtures/backup-format-1.json';
import { TIMESTAMP } from '../support/builders';
import { addCredits, addLockedRun, SQUEEZED } from '../support/samples';

const DATA = addLockedRun(SQUEEZED, { scenario: SQUEEZED.scenarios[0], paidUntil: '2027-01-31' });
const TEXT = serializeBackup(addCredits(DATA, 5), TIMESTAMP);

function editBackup(applyEdit) {
  const backup = JSON.parse(TEXT);
  applyEdit(backup);
  return JSON.stringify(backup);
}

test('a backup restores everything that it was made from', () => {
  expect(parseBackup(TEXT)).toEqual(DATA);
});

test('a stored format 1 backup opens whole', () => {
  const { loans, settings, scenarios, runs, entries } = formatOneBackup;
  expect(parseBackup(JSON.stringify(formatOneBackup))).toEqual({
    loans: loans.data,
    settings: settings.data,
    scenarios: scenarios.data,
    runs: runs.data,
    entries: entries.data,
  });
});

test('a backup holds no ledger', () => {
  expect(JSON.parse(TEXT)).not.toHaveProperty('ledger');
});

test('a ledger added to a backup is ignored', () => {
  const text = editBackup(
    (backup) => (backup.ledger = { version: 1, data: addCredits({}, 99).ledger }),
  );
  expect(parseBackup(text)).not.toHaveProperty('ledger');
});

test('a backup saved again by a Windows editor reads the same', () => {
  const text = `\uFEFF${JSON.stringify(JSON.parse(TEXT), null, 2).replaceAll('\n', '\r\n')}\r\n`;
  expect(parseBackup(text)).toEqual(DATA);
});

test.each([
  ['an empty file', '', 'backupForeign'],
  [
    'an entry of an unknown loan',
    editBackup((backup) => (backup.entries.data[0].loanId = 'x')),
    'backupInvalid: entries.loanId',
  ],
  ['other JSON', '[1, 2]', 'backupForeign'],
  ['a cut-off file', TEXT.slice(0, 500), 'backupTruncated'],
  ['a newer file', editBackup((backup) => (backup.version = 2)), 'backupNewer'],
  ['a newer collection', editBackup((backup) => (backup.runs.version = 2)), 'backupNewer'],
  ['a missing collection', editBackup((backup) => delete backup.entries), 'backupInvalid: entries'],
  [
    'an APR out of range',
    editBackup((backup) => (backup.loans.data[1].aprPct = 120)),
    'backupInvalid: loans.1.aprPct',
  ],
  [
    'a repeated id',
    editBackup((backup) => (backup.loans.data[1].id = 'loan-1')),
    'backupInvalid: loans',
  ],
  [
    'a run with an unknown loan',
    editBackup((backup) => (backup.runs.data[0].allocations[0].loanId = 'x')),
    'backupInvalid: runs.0',
  ],
])('%s is refused with its cause', (_, text, message) => {
  expect(() => parseBackup(text)).toThrow(message);
});

test('a file over 20 MB is refused', () => {
  expect(() => assertBackupSize(20 * 1024 * 1024 + 1)).toThrow('backupOversized');
});
