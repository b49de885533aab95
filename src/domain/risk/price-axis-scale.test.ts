import { listAxisSegments, scalePriceLevels } from './price-axis-scale';

/** `moveByKind` holds each level's move in percent from a price of 100. */
function scaleMoves(moveByKind) {
  const levels = Object.entries({ now: 0, ...moveByKind })
    .map(([kind, move]) => ({ kind, price: 100 + move, points: move, movePercent: move }))
    .sort((a, b) => a.price - b.price);
  return scalePriceLevels(levels);
}

const listZones = (moveByKind, sign) =>
  listAxisSegments(scaleMoves(moveByKind), sign).map(({ zone }) => zone);

test('spaces the levels in proportion to their prices', () => {
  const [closeOut, stop, now] = scaleMoves({ closeOut: -40, stop: -10 });
  expect((now.fraction - stop.fraction) / (now.fraction - closeOut.fraction)).toBeCloseTo(0.25);
});

test('pins a level beyond a rise of 100% to the right edge', () => {
  expect(scaleMoves({ stop: 5, closeOut: 400 }).at(-1)).toMatchObject({
    fraction: 1,
    isPinned: true,
  });
});

test('gives equal prices a finite position', () => {
  expect(scaleMoves({ marginCall: 0 })[0].fraction).toBeGreaterThan(0);
});

test('a buy has its risk zones on the left', () => {
  expect(listZones({ closeOut: -35, marginCall: -28, coverEnd: -11, stop: -6 }, 1)).toEqual([
    'closeOut',
    'marginCall',
    'adverse',
    'covered',
    'favourable',
  ]);
});

test('a sell has its risk zones on the right', () => {
  expect(listZones({ closeOut: 35, marginCall: 28, coverEnd: 11 }, -1)).toEqual([
    'favourable',
    'covered',
    'adverse',
    'marginCall',
    'closeOut',
  ]);
});

test('the margin-call zone takes precedence over cover', () => {
  expect(listZones({ coverEnd: -50, closeOut: -20, marginCall: -10 }, 1)).toEqual([
    'closeOut',
    'marginCall',
    'covered',
    'favourable',
  ]);
});

test('an exhausted cover has no zone', () => {
  expect(listZones({ coverEnd: 5 }, 1)).toEqual(['adverse', 'favourable']);
});

test('on a margin call, its zone starts at the current price', () => {
  expect(listZones({ closeOut: -2, marginCall: 0 }, 1)).toEqual([
    'closeOut',
    'marginCall',
    'favourable',
  ]);
});

test('the smaller side of a hedge has its risk zones where the net position loses', () => {
  expect(listZones({ closeOut: -20, marginCall: -10 }, -1)).toEqual([
    'closeOut',
    'marginCall',
    'adverse',
  ]);
});
