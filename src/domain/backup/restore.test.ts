import { buildCover, NOW } from '../../../test/builders/domain';
import { ACCOUNT_KEY, buildStoredData } from '../../../test/builders/stored-data';
import fullData from '../../../test/fixtures/database-v1.json';
import { DEFAULT_SETTINGS, IG_THRESHOLDS } from '../settings';
import { EMPTY_STORED_DATA } from '../stored-data';
import { createBackupText, parseBackup } from './backup-file';
import { applyRestore } from './restore';
import { previewRestore } from './restore-preview';

const {
  plans: [openPlan],
  fundingRates: [userRate],
  typedPrices: [typedPrice],
  thresholds: customThresholds,
} = fullData.accounts[ACCOUNT_KEY];

const olderCover = buildCover({ amount: '3000', updatedAt: NOW - 1 });
const newerCover = buildCover({ amount: '1000', updatedAt: NOW });

const createBackup = (data) => parseBackup(createBackupText(data, NOW).text).backup;

function restoreAccount(stored, backedUp) {
  return applyRestore(buildStoredData(stored), createBackup(buildStoredData(backedUp))).accounts[
    ACCOUNT_KEY
  ];
}

describe('applyRestore', () => {
  test('deletes nothing that the backup lacks', () => {
    expect(applyRestore(fullData, createBackup(buildStoredData()))).toEqual(fullData);
  });

  describe.each([
    ['covers', 'the later edit', newerCover, olderCover],
    ['plans', 'a cancelled plan', { ...openPlan, status: 'cancelled' }, openPlan],
    ['plans', 'a matched plan', { ...openPlan, status: 'matched', matchedDealId: 'A' }, openPlan],
    ['fundingRates', 'the later rate', userRate, { ...userRate, ratePercent: '1', effectiveAt: 1 }],
    [
      'fundingRates',
      'a user rate over a later estimate',
      userRate,
      { ...userRate, source: 'pooledCharge', effectiveAt: NOW },
    ],
    ['typedPrices', 'the later price', typedPrice, { ...typedPrice, price: '1', recordedAt: 1 }],
  ])('in %s, selects %s', (list, _, expected, other) => {
    test('from the phone', () => {
      expect(restoreAccount({ [list]: [expected] }, { [list]: [other] })[list]).toEqual([expected]);
    });

    test('from the backup', () => {
      expect(restoreAccount({ [list]: [other] }, { [list]: [expected] })[list]).toEqual([expected]);
    });
  });

  test('does not release a cover that is open on the phone', () => {
    const { covers } = restoreAccount(
      { covers: [olderCover] },
      { covers: [{ ...newerCover, releasedAt: NOW }] },
    );

    expect(covers[0].releasedAt).toBeNull();
  });

  test('orders plans by creation time', () => {
    const earlierPlan = { ...openPlan, id: 'earlier', createdAt: 1 };

    expect(restoreAccount({ plans: [openPlan] }, { plans: [earlierPlan] }).plans).toEqual([
      earlierPlan,
      openPlan,
    ]);
  });

  test('keeps thresholds that the user changed', () => {
    const thresholds = { marginCallPercent: '90', closeOutPercent: '40' };

    expect(restoreAccount({ thresholds: customThresholds }, { thresholds }).thresholds).toEqual(
      customThresholds,
    );
  });

  test('keeps a scenario that the phone also holds', () => {
    const scenarios = [{ ...fullData.scenarios[0], name: 'Renamed' }];

    expect(applyRestore(fullData, createBackup({ ...fullData, scenarios })).scenarios).toEqual(
      fullData.scenarios,
    );
  });
});

describe('previewRestore', () => {
  function previewCovers() {
    const stored = buildStoredData({ covers: [olderCover, buildCover({ dealId: 'KEPT' })] });
    const backedUp = buildStoredData({ covers: [newerCover, buildCover({ dealId: 'ADDED' })] });
    return previewRestore(stored, createBackup(backedUp)).accounts[0];
  }

  test('counts added, changed and kept items', () => {
    expect(previewCovers().covers).toEqual({ addedCount: 1, changedCount: 1, keptCount: 1 });
  });

  test('lists the market and both amounts of each cover that changes', () => {
    expect(previewCovers().coverChanges).toEqual([
      {
        dealId: 'POSITION1',
        marketName: 'FTSE 100',
        before: '3000',
        after: '1000',
        isReleased: false,
      },
      { dealId: 'ADDED', marketName: 'FTSE 100', before: null, after: '2000', isReleased: false },
    ]);
  });

  test('reports a change of thresholds', () => {
    const { accounts } = previewRestore(EMPTY_STORED_DATA, createBackup(fullData));

    expect(accounts[0].thresholdsChange).toEqual({
      before: IG_THRESHOLDS,
      after: customThresholds,
    });
  });

  test('reports a change of settings', () => {
    const { settingsChange } = previewRestore(EMPTY_STORED_DATA, createBackup(fullData));

    expect(settingsChange).toEqual({ before: DEFAULT_SETTINGS, after: fullData.settings });
  });

  test('has changes on a new phone', () => {
    expect(previewRestore(EMPTY_STORED_DATA, createBackup(fullData)).hasChanges).toBe(true);
  });

  test('has no changes for a backup that was already restored', () => {
    const backup = createBackup(fullData);

    expect(previewRestore(applyRestore(EMPTY_STORED_DATA, backup), backup).hasChanges).toBe(false);
  });
});
