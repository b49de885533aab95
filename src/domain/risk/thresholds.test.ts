import { IG_THRESHOLDS } from '../settings';
import { validateThresholds } from './thresholds';

describe('validateThresholds', () => {
  test('accepts the defaults', () => {
    expect(validateThresholds(IG_THRESHOLDS)).toBeNull();
  });

  test.each([
    ['100', '0', 'closeOutPercent', 'notAboveZero'],
    ['-5', '50', 'marginCallPercent', 'notAboveZero'],
    ['1001', '50', 'marginCallPercent', 'aboveMaximum'],
    ['80', '80', 'closeOutPercent', 'notBelowMarginCall'],
  ])('refuses %s and %s: %s is %s', (marginCallPercent, closeOutPercent, field, reason) => {
    expect(validateThresholds({ marginCallPercent, closeOutPercent })).toEqual({ field, reason });
  });
});
