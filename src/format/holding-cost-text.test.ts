import { buildFundingRate } from '../../test/builders/costs';
import { NOW } from '../../test/builders/domain';
import { formatFundingRateSource } from './holding-cost-text';

const formatPooledSource = (direction) =>
  formatFundingRateSource(buildFundingRate({ source: 'pooledCharge', direction }), NOW);

test('says that the blended rate of a sell leaves out borrowing fees', () => {
  expect(formatPooledSource('sell')).toMatch(/^Estimated from .*, before borrowing fees$/);
});

test('does not mention borrowing fees for a buy', () => {
  expect(formatPooledSource('buy')).not.toContain('borrowing');
});
