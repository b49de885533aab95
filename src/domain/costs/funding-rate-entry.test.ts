import { buildFundingRate } from '../../../test/builders/costs';
import { buildInstrument, buildPosition, buildValuation, NOW } from '../../../test/builders/domain';
import { Decimal } from '../decimal';
import { findMissingFundingRates, resolveFundingRateEntry } from './funding-rate-entry';

const resolveEntry = (ratePercent) =>
  resolveFundingRateEntry(buildFundingRate(), new Decimal(ratePercent), NOW);

test.each(['6.5', '0', '-100', '100'])("accepts %s as the user's rate", (ratePercent) => {
  expect(resolveEntry(ratePercent).rate).toEqual(
    buildFundingRate({ ratePercent, effectiveAt: NOW }),
  );
});

test.each(['100.01', '-650'])('refuses %s and states the range', (ratePercent) => {
  expect(resolveEntry(ratePercent).error).toEqual({
    kind: 'outOfRange',
    minPercent: -100,
    maxPercent: 100,
  });
});

test('lists each undated market and direction without a rate once', () => {
  const { positions } = buildValuation({
    positions: [
      buildPosition(),
      buildPosition({ dealId: 'POSITION2', direction: 'sell' }),
      buildPosition({ dealId: 'POSITION3', direction: 'sell' }),
      buildPosition({
        dealId: 'POSITION4',
        instrument: buildInstrument({ epic: 'FUTURE', expiry: 'MAR-27' }),
      }),
    ],
  });
  expect(findMissingFundingRates(positions, [buildFundingRate()])).toMatchObject([
    { direction: 'sell' },
  ]);
});
