import { buildFundingRate } from '../../../test/builders/costs';
import { NOW } from '../../../test/builders/domain';
import { Decimal } from '../decimal';
import { resolveFundingRateEntry } from './funding-rate-entry';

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
