import { MIN_MOVE_PERCENT, validateMovePercent, type MoveError } from '../risk/move';
import type { MoveTarget, SavedScenario, ScenarioMove } from './scenario';

export const MAX_SCENARIO_NAME_LENGTH = 60;
export const MAX_SCENARIO_MOVE_COUNT = 100;

type ScenarioMoveError = MoveError | 'currencyFallsToZero' | 'duplicateTarget';

export type ScenarioError =
  | { field: 'name'; reason: 'empty' | 'tooLong' | 'duplicate' }
  | { field: 'moves'; reason: 'empty' | 'tooMany' }
  | { field: 'move'; moveIndex: number; reason: ScenarioMoveError };

/** Equal for two targets that name the same market, asset class or currency. */
export function getTargetKey(target: MoveTarget): string {
  switch (target.kind) {
    case 'market':
      return `market:${target.marketKey}`;
    case 'assetClass':
      return `assetClass:${target.assetClass}`;
    case 'currency':
      return `currency:${target.currency}`;
  }
}

function validateName({ id, name }: SavedScenario, saved: readonly SavedScenario[]) {
  const normalizeName = (text: string) => text.trim().toLowerCase();
  if (name.trim() === '') return 'empty';
  if (name.trim().length > MAX_SCENARIO_NAME_LENGTH) return 'tooLong';
  const isDuplicate = saved.some(
    (other) => other.id !== id && normalizeName(other.name) === normalizeName(name),
  );
  return isDuplicate ? 'duplicate' : null;
}

function validateMove({ target, movePercent }: ScenarioMove): ScenarioMoveError | null {
  // A pair that is quoted in a worthless currency has no price.
  if (target.kind === 'currency' && Number(movePercent) === MIN_MOVE_PERCENT) {
    return 'currencyFallsToZero';
  }
  return validateMovePercent(Number(movePercent));
}

function validateMoves(moves: readonly ScenarioMove[]): ScenarioError[] {
  if (moves.length === 0) return [{ field: 'moves', reason: 'empty' }];
  if (moves.length > MAX_SCENARIO_MOVE_COUNT) return [{ field: 'moves', reason: 'tooMany' }];
  const targetKeys = moves.map(({ target }) => getTargetKey(target));
  return moves.flatMap((move, moveIndex) => {
    const isDuplicate = targetKeys.indexOf(getTargetKey(move.target)) < moveIndex;
    const reason = isDuplicate ? 'duplicateTarget' : validateMove(move);
    return reason ? [{ field: 'move', moveIndex, reason }] : [];
  });
}

/** Returns every error in `scenario`. `saved` may hold an earlier version with the same id. */
export function validateScenario(
  scenario: SavedScenario,
  saved: readonly SavedScenario[],
): ScenarioError[] {
  const reason = validateName(scenario, saved);
  const nameErrors: ScenarioError[] = reason ? [{ field: 'name', reason }] : [];
  return [...nameErrors, ...validateMoves(scenario.moves)];
}
