import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import fc from 'fast-check';
import { buildCover, NOW } from '../../../test/builders/domain';
import { buildStoredData } from '../../../test/builders/stored-data';
import fullData from '../../../test/fixtures/database-v1.json';
import { EMPTY_BROKER_DATA, EMPTY_STORED_DATA } from '../stored-data';
import {
  createBackupFileName,
  createBackupText,
  MAX_BACKUP_BYTES,
  parseBackup,
} from './backup-file';
import { BACKUP_VERSION } from './backup-schema';
import { applyRestore } from './restore';

const readFixture = (version) =>
  readFileSync(join(__dirname, `../../../test/fixtures/backup-v${version}.json`), 'utf8');

const fixtureText = readFixture(1);

/** Returns the fixture with `value` at `field`, a dotted path. */
function replaceField(field, value) {
  const content = JSON.parse(fixtureText);
  const keys = field.split('.');
  keys.slice(0, -1).reduce((parent, key) => parent[key], content)[keys.at(-1)] = value;
  return JSON.stringify(content);
}

function listFields(value, path = []) {
  if (value === null || typeof value !== 'object') return [];
  return Object.keys(value).flatMap((key) => [
    [...path, key].join('.'),
    ...listFields(value[key], [...path, key]),
  ]);
}

describe('stored fixtures', () => {
  test('include the current version', () => {
    expect(JSON.parse(readFixture(BACKUP_VERSION)).version).toBe(BACKUP_VERSION);
  });

  test('restore all user data of version 1', () => {
    expect(applyRestore(EMPTY_STORED_DATA, parseBackup(fixtureText).backup)).toEqual({
      ...EMPTY_STORED_DATA,
      settings: fullData.settings,
      scenarios: fullData.scenarios,
      accounts: {
        'live:ABC12': { ...fullData.accounts['live:ABC12'], ...EMPTY_BROKER_DATA },
        'demo:ABC12': fullData.accounts['demo:ABC12'],
      },
    });
  });
});

describe('createBackupText', () => {
  test('writes user data and nothing else', () => {
    expect(JSON.parse(createBackupText(fullData, NOW).text)).toEqual(
      JSON.parse(readFixture(BACKUP_VERSION)),
    );
  });

  test('writes a file that restores any covers unchanged', () => {
    const coverArbitrary = fc
      .record({
        dealId: fc.string({ unit: 'binary', minLength: 1 }),
        amount: fc.integer({ min: 1 }).map((minorUnits) => String(minorUnits / 100)),
        releasedAt: fc.option(fc.integer({ min: 0, max: NOW })),
      })
      .map(buildCover);

    fc.assert(
      fc.property(
        fc.uniqueArray(coverArbitrary, { selector: ({ dealId }) => dealId }),
        (covers) => {
          const data = buildStoredData({ covers });
          const { backup } = parseBackup(createBackupText(data, NOW).text);
          expect(applyRestore(EMPTY_STORED_DATA, backup)).toEqual(data);
        },
      ),
      { seed: 1 },
    );
  });

  test('refuses data whose file would exceed the size limit', () => {
    const covers = Array.from({ length: 30_000 }, (_, index) =>
      buildCover({ dealId: `DEAL${index}` }),
    );

    expect(createBackupText(buildStoredData({ covers }), NOW).refusal).toEqual({
      reason: 'tooLarge',
    });
  });

  test('refuses data whose file would be invalid', () => {
    const data = buildStoredData({ covers: [buildCover({ amount: 'NaN' })] });

    expect(createBackupText(data, NOW).refusal).toEqual({
      reason: 'damaged',
      field: 'accounts.0.covers.0.amount',
    });
  });
});

describe('createBackupFileName', () => {
  test('contains the local date and time', () => {
    expect(createBackupFileName(new Date(2027, 0, 11, 9, 5).getTime())).toBe(
      'position-tracker-backup-2027-01-11-0905.json',
    );
  });
});

describe('parseBackup', () => {
  test.each([
    ['a byte order mark', `\uFEFF${fixtureText}`],
    ['CRLF line endings', fixtureText.replaceAll('\n', '\r\n')],
    ['a prototype key', fixtureText.replace('{', '{"__proto__":{"isAdmin":true},')],
  ])('reads the same backup from a file with %s', (_, text) => {
    expect(parseBackup(text)).toStrictEqual(parseBackup(fixtureText));
  });

  test.each([
    ['white space', ' \n', 'empty'],
    ['CSV', 'market,cover\nFTSE,100', 'notBackup'],
    ['other JSON', '{"version":2}', 'notBackup'],
    ['a truncated file', fixtureText.slice(0, 500), 'damaged'],
    ['UTF-16', Buffer.from(fixtureText, 'utf16le').toString('utf8'), 'wrongEncoding'],
    ['a later version', replaceField('version', BACKUP_VERSION + 1), 'newerVersion'],
    ['multi-byte text over the limit', '£'.repeat(MAX_BACKUP_BYTES / 2 + 1), 'tooLarge'],
  ])('names the cause when it refuses %s', (_, text, reason) => {
    expect(parseBackup(text).refusal.reason).toBe(reason);
  });

  test.each([
    ['accounts.0.covers.0.amount', '0.00'],
    ['accounts.0.covers.0.amount', '-5'],
    ['accounts.0.covers.0.amount', '1e3'],
    ['accounts.0.covers.0.amount', '1,250'],
    ['accounts.0.covers.0.amount', '99999999999999'],
    ['accounts.0.covers.0.amount', 2000],
    ['accounts.0.covers', [buildCover(), buildCover()]],
    ['accounts.0.plans.0.status', 'pending'],
    ['accounts.0.thresholds', { marginCallPercent: '50', closeOutPercent: '50' }],
    ['accounts.0.thresholds', { marginCallPercent: '1001', closeOutPercent: '50' }],
    [
      'accounts.0.fundingRates.0',
      { ...fullData.accounts['live:ABC12'].fundingRates[0], ratePercent: '725' },
    ],
    ['accounts.0.accountKey', '__proto__'],
    ['scenarios.0.moves.0.movePercent', '-100.01'],
    ['settings.nearCloseOutPercent', '101'],
    ['version', 0],
  ])('names the field %s when it holds %j', (field, value) => {
    expect(parseBackup(replaceField(field, value)).refusal).toEqual({ reason: 'damaged', field });
  });

  test('returns a refusal or restorable data for any value in any field', () => {
    const fieldArbitrary = fc.constantFrom(...listFields(JSON.parse(fixtureText)));

    fc.assert(
      fc.property(fieldArbitrary, fc.oneof(fc.string(), fc.jsonValue()), (field, value) => {
        const result = parseBackup(replaceField(field, value));
        return result.isValid
          ? createBackupText(applyRestore(fullData, result.backup), NOW).isValid
          : result.refusal.reason !== undefined;
      }),
      { seed: 1, numRuns: 1500 },
    );
  });
});
