import { serializeMoney } from '../../../test/builders/domain';
import { calculateTestPlan } from '../../../test/builders/plan';

const WIDE_QUOTE = { bid: '7200', offer: '8000' };

const previewPlan = (options) => calculateTestPlan(options).preview;

test('a spread below 1% of the amount has no cost', () => {
  expect(previewPlan({ quote: { bid: '7981', offer: '8000' } }).spreadCost).toBeNull();
});

test('a buy of 0.5 across 800 points costs 400', () => {
  expect(serializeMoney(previewPlan({ quote: WIDE_QUOTE }).spreadCost)).toBe('400.00');
});

test('a sell of 0.55 across 800 points costs 440', () => {
  const { spreadCost } = previewPlan({ quote: WIDE_QUOTE, direction: 'sell' });
  expect(serializeMoney(spreadCost)).toBe('440.00');
});

test('a typed price keeps the quoted spread as a share of the price', () => {
  const { spreadCost } = previewPlan({ quote: WIDE_QUOTE, typedPrice: '4000' });
  expect(serializeMoney(spreadCost)).toBe('400.00');
});

test('free to trade after the trade is net of the spread cost', () => {
  expect(serializeMoney(previewPlan({ quote: WIDE_QUOTE }).freeFundsAfter)).toBe('3100.00');
});

test('the spread cost alone can cause a shortfall', () => {
  const { shortfallAfter } = previewPlan({ quote: WIDE_QUOTE, amount: '4000' });
  expect(serializeMoney(shortfallAfter)).toBe('1100.00');
});
