import { buildCharge } from '../../test/builders/costs';
import { calculateChargeTotals, createChargeEntries } from '../domain/costs/charge-entries';
import { formatChargeEntry, formatExcludedRows } from './charge-text';

const createEntries = (overrides) => createChargeEntries([buildCharge(overrides)], 'GBP');

test('names a charge by its market, kind and nights', () => {
  const description = 'Daily Admin Fee - FX Interest for 3 day Spot Gold';
  expect(formatChargeEntry(createEntries({ description })[0])).toEqual({
    label: 'Spot Gold',
    detail: 'Admin fee · 3 nights',
    value: '£2.00',
  });
});

test('shows a charge in another currency as IG sent it, outside the totals', () => {
  expect(formatChargeEntry(createEntries({ currencySymbol: '$', amount: '1.5' })[0])).toMatchObject(
    {
      value: '$1.50 credit',
      valueDetail: 'Not in totals',
    },
  );
});

test('names every kind of row that the totals leave out', () => {
  const totals = calculateChargeTotals(createEntries({ currencySymbol: '$' }), 'GBP');
  expect(formatExcludedRows(totals, 2)).toBe(
    'Leaves out 1 charge in another currency and 2 items that couldn’t be read.',
  );
});
