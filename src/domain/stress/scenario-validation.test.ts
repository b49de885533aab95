import { validateScenario } from './scenario-validation';

const shareMove = { target: { kind: 'assetClass', assetClass: 'share' }, movePercent: '-100' };
const saved = { id: 'saved', name: 'Crash', moves: [shareMove] };
const validateDraft = (overrides) =>
  validateScenario({ id: 'draft', name: 'Draft', moves: [shareMove], ...overrides }, [saved]);

describe('validateScenario', () => {
  test('accepts a saved scenario under its own name', () => {
    expect(validateScenario(saved, [saved])).toEqual([]);
  });

  test.each([
    ['empty', '  '],
    ['tooLong', 'x'.repeat(61)],
    ['duplicate', ' crash '],
  ])('refuses a name as %s', (reason, name) => {
    expect(validateDraft({ name })).toEqual([{ field: 'name', reason }]);
  });

  test.each([
    ['empty', 0],
    ['tooMany', 101],
  ])('refuses the moves as %s at a count of %d', (reason, moveCount) => {
    const moves = Array(moveCount).fill(shareMove);
    expect(validateDraft({ moves })).toEqual([{ field: 'moves', reason }]);
  });

  const usd = { kind: 'currency', currency: 'USD' };
  test.each([
    ['belowMinimum', { target: usd, movePercent: '-100.1' }],
    ['aboveMaximum', { target: usd, movePercent: '1000.1' }],
    ['currencyFallsToZero', { target: usd, movePercent: '-100' }],
    ['duplicateTarget', shareMove],
  ])('refuses a move as %s', (reason, move) => {
    expect(validateDraft({ moves: [shareMove, move] })).toEqual([
      { field: 'move', moveIndex: 1, reason },
    ]);
  });
});
