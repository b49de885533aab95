import { buildAccount, buildCover, NOW } from '../../test/builders/domain';
import { buildStoredData } from '../../test/builders/stored-data';
import { createBackupText, parseBackup } from '../domain/backup/backup-file';
import { previewRestore } from '../domain/backup/restore-preview';
import { DEFAULT_SETTINGS } from '../domain/settings';
import { formatRestorePreview } from './restore-text';

const CONNECTION = { environment: 'live', accounts: [buildAccount()], selectedAccountId: 'ABC12' };

function formatLines(storedData, backedUpData, connection = CONNECTION) {
  const { backup } = parseBackup(createBackupText(backedUpData, NOW).text);
  return formatRestorePreview(previewRestore(storedData, backup), connection);
}

const buildCoverData = (amount, updatedAt = NOW) =>
  buildStoredData({ covers: [buildCover({ amount, updatedAt })] });

test('a changed cover shows both amounts in the account currency', () => {
  expect(formatLines(buildCoverData('1000', NOW - 1), buildCoverData('2500'))).toEqual([
    { type: 'heading', label: 'Account ABC12', detail: 'Spread bet' },
    { type: 'count', label: 'Covers', value: '1 changed' },
    { type: 'change', label: 'FTSE 100', before: '£1,000.00', after: '£2,500.00' },
  ]);
});

test('a cover of an account that is not connected has no currency symbol', () => {
  expect(formatLines(buildStoredData(), buildCoverData('2500'), null).at(-1)).toMatchObject({
    before: 'None',
    after: '2,500.00',
  });
});

test('an unchanged account is omitted', () => {
  expect(formatLines(buildCoverData('1000'), buildCoverData('1000'))).toEqual([]);
});

test('only the settings that change are listed', () => {
  const settings = { ...DEFAULT_SETTINGS, nearCloseOutPercent: '7.5' };
  expect(formatLines(buildStoredData(), buildStoredData({}, { settings }))).toEqual([
    { type: 'heading', label: 'All accounts' },
    { type: 'change', label: 'Warn within', before: '5%', after: '7.5%' },
  ]);
});

test('settings are listed before covers', () => {
  const settings = { ...DEFAULT_SETTINGS, nearCloseOutPercent: '7.5' };
  const backedUpData = buildStoredData({ covers: [buildCover()] }, { settings });
  expect(formatLines(buildStoredData(), backedUpData).map(({ label }) => label)).toEqual([
    'All accounts',
    'Warn within',
    'Account ABC12',
    'Covers',
    'FTSE 100',
  ]);
});
