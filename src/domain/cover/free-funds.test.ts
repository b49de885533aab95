import {
  buildFunds,
  buildMarketDetails,
  buildOrder,
  buildPosition,
  buildValuation,
  serializeMoney,
  serializeMoneyFigure,
  buildInstrument,
} from '../../../test/builders/domain';
import { createMoney } from '../money';
import { valueCover } from './cover-valuation';
import { calculateFreeFunds, previewFreeFunds } from './free-funds';

function calculateWithCover(amount, snapshotOverrides = {}) {
  const valuation = buildValuation(snapshotOverrides);
  const covers = valuation.positions.map((position) =>
    valueCover(position, createMoney(amount, 'GBP')),
  );
  return calculateFreeFunds(valuation, covers);
}

test('deducts only the cover that IG does not already hold as margin', () => {
  expect(serializeMoney(calculateWithCover('2000').freeFunds)).toBe('3000.00');
});

test('frees nothing when the cover is below the margin', () => {
  expect(serializeMoney(calculateWithCover('100').freeFunds)).toBe('4500.00');
});

test('deducts the whole cover when the margin is unknown', () => {
  expect(serializeMoney(calculateWithCover('2000', { marketDetails: [] }).freeFunds)).toBe(
    '2500.00',
  );
});

test('never exceeds equity less cover when IG offsets a hedge', () => {
  const positions = [buildPosition(), buildPosition({ dealId: 'POSITION2', direction: 'sell' })];
  expect(serializeMoney(calculateWithCover('1000', { positions }).freeFunds)).toBe('3000.00');
});

test('attributes a shortfall to cover when IG has funds available', () => {
  const { shortfall } = calculateWithCover('6000');
  expect([serializeMoney(shortfall.amount), shortfall.cause]).toEqual(['1000.00', 'cover']);
});

test('attributes a shortfall to a margin call when IG has no funds available', () => {
  const funds = buildFunds({ balance: 400 });
  expect(calculateWithCover('100', { funds }).shortfall.cause).toBe('marginCall');
});

test('reports free funds after orders as unknown when an order row is unreadable', () => {
  const { freeFundsAfterOrders } = calculateWithCover('2000', { unreadableOrderCount: 1 });
  expect(serializeMoneyFigure(freeFundsAfterOrders)).toBe('orderMarginUnknown');
});

test('reports an order shortfall from the known margins when another margin is unknown', () => {
  const orders = [
    buildOrder({ size: '10' }),
    buildOrder({ dealId: 'ORDER2', instrument: buildInstrument({ epic: 'OTHER' }) }),
  ];
  const { orderShortfall } = calculateWithCover('2000', {
    orders,
    marketDetails: [buildMarketDetails()],
  });
  expect(serializeMoney(orderShortfall)).toBe('1500.00');
});

test('previews the same free funds as a full recalculation', () => {
  const valuation = buildValuation();
  const before = valueCover(valuation.positions[0], createMoney('2000', 'GBP'));
  const after = valueCover(valuation.positions[0], createMoney('3500', 'GBP'));
  const preview = previewFreeFunds(valuation, calculateFreeFunds(valuation, [before]), [
    { before, after },
  ]);
  expect(JSON.stringify(preview)).toBe(JSON.stringify(calculateFreeFunds(valuation, [after])));
});
