import { getDistanceSegments } from './distance-segments';

const getSegmentStarts = (marginCallFraction, closeOutFraction) =>
  getDistanceSegments(marginCallFraction, closeOutFraction).map(({ color, startFraction }) => [
    color,
    startFraction,
  ]);

test('amber starts at the margin call and red at the close-out', () => {
  expect(getSegmentStarts(0.25, 0.5)).toEqual([
    ['neutral', 0],
    ['warningFill', 0.25],
    ['loss', 0.5],
    ['surface', 0.55],
  ]);
});

test('an account on margin call starts with amber', () => {
  expect(getSegmentStarts(0, 0.5)[0]).toEqual(['warningFill', 0]);
});

test('an account past close-out is entirely red', () => {
  expect(getSegmentStarts(0, 0)).toEqual([['loss', 0]]);
});

test('a close-out at the end of the scale stays visible', () => {
  expect(getSegmentStarts(0.5, 1).at(-1)).toEqual(['loss', 0.95]);
});

test('a close-out beyond the scale has no red', () => {
  expect(getSegmentStarts(0.5, 1.5).at(-1)).toEqual(['warningFill', 0.5]);
});

test('thresholds that are never reached give a neutral bar', () => {
  expect(getSegmentStarts(Infinity, Infinity)).toEqual([['neutral', 0]]);
});
