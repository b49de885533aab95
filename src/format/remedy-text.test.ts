import { buildFunds, buildPosition } from '../../test/builders/domain';
import { buildSummary } from '../../test/builders/summary';
import { formatRemedy } from './remedy-text';

function formatRemedyFor(position) {
  const summary = buildSummary({ funds: buildFunds({ balance: 400 }), positions: [position] });
  return formatRemedy(summary.risk.remedy, summary);
}

test('states the deposit and the size to close', () => {
  expect(formatRemedyFor(buildPosition())).toBe(
    'A deposit of £100.00 would end it. So would closing £0.20 a point of FTSE 100.',
  );
});

test('labels a size that rests on a fallback price as an estimate', () => {
  const position = buildPosition({ quote: { bid: null, offer: null } });
  expect(formatRemedyFor(position)).toContain('That is an estimate: it has no live price.');
});
