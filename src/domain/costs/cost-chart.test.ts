import { createMoney } from '../money';
import { createCostChart } from './cost-chart';

function createChart(amounts, average) {
  const dailyCosts = amounts.map((amount, index) => ({
    startsAt: index,
    cost: amount === null ? null : createMoney(amount, 'GBP'),
  }));
  return createCostChart(dailyCosts, createMoney(average, 'GBP'));
}

test('draws costs and credits on one scale', () => {
  const { bars } = createChart([6, null, -2], 1);
  expect(bars.map((bar) => bar.heightFraction)).toEqual([0.75, 0, -0.25]);
});

test('leaves room below the axis for the largest credit', () => {
  expect(createChart([6, -2], 2).axisOffset).toBe(0.75);
});

test('draws an average credit below the axis', () => {
  expect(createChart([-4, null], -2)).toMatchObject({ axisOffset: 0, averageOffset: 0.5 });
});

test('puts the axis at the bottom when every day nets to 0', () => {
  expect(createChart([0, null], 0)).toMatchObject({ axisOffset: 1, averageOffset: 1 });
});
