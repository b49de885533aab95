import { buildMarketDetails } from '../../../test/builders/domain';
import { getSizeStep } from './size-step';

test.each([
  ['shares', '1', '1'],
  ['amount', '0.5', '0.01'],
  ['contracts', '0.004', '0.001'],
  ['amount', null, '0.01'],
])('gives %s with a minimum of %s a step of %s', (sizeUnit, minDealSize, expected) => {
  expect(getSizeStep(buildMarketDetails({ sizeUnit, minDealSize })).toString()).toBe(expected);
});
