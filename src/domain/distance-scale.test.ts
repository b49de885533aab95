import { calculateBarSegments } from './distance-scale';

const calculateLengths = (marginCallPercent, closeOutPercent) =>
  Object.fromEntries(
    calculateBarSegments(marginCallPercent, closeOutPercent, 20).map((segment) => [
      segment.zone,
      segment.lengthFraction,
    ]),
  );

test('draws the three zones to scale', () => {
  expect(calculateLengths(10, 15)).toEqual({
    beforeMarginCall: 0.5,
    marginCall: 0.25,
    closeOut: 0.05,
  });
});

test('starts in the margin-call zone during a margin call', () => {
  expect(calculateLengths(0, 5)).toEqual({ marginCall: 0.25, closeOut: 0.05 });
});

test('omits a close-out that lies beyond the scale', () => {
  expect(calculateLengths(15, 30)).toEqual({ beforeMarginCall: 0.75, marginCall: 0.25 });
});

test('fills the bar when no threshold can be reached', () => {
  expect(calculateLengths(Infinity, Infinity)).toEqual({ beforeMarginCall: 1 });
});

test('fills the bar with the close-out zone at close-out', () => {
  expect(calculateLengths(0, 0)).toEqual({ closeOut: 1 });
});

test('keeps the whole close-out marker at the end of the scale', () => {
  expect(calculateLengths(20, 20)).toEqual({ beforeMarginCall: 0.95, closeOut: 0.05 });
});
