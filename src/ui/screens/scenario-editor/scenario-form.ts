import type { Control, FieldError, FieldErrors, ResolverResult } from 'react-hook-form';
import type { MoveTarget, SavedScenario, ScenarioMove } from '../../../domain/stress/scenario';
import {
  MAX_SCENARIO_MOVE_COUNT,
  MAX_SCENARIO_NAME_LENGTH,
  validateScenario,
  type ScenarioError,
} from '../../../domain/stress/scenario-validation';
import { formatMoveError } from '../../../format/stress-text';
import { parseTypedNumber } from '../../../format/typed-number';

export interface MoveValues {
  target: MoveTarget;
  percentText: string;
}

export interface ScenarioValues {
  name: string;
  moves: MoveValues[];
}

function formatScenarioError({ field, reason }: ScenarioError): string {
  switch (reason) {
    case 'empty':
      return field === 'name' ? 'Give it a name.' : 'Add at least one move.';
    case 'tooLong':
      return `Use at most ${MAX_SCENARIO_NAME_LENGTH} characters.`;
    case 'duplicate':
      return 'You already have a scenario with this name.';
    case 'tooMany':
      return `A scenario holds at most ${MAX_SCENARIO_MOVE_COUNT} moves.`;
    case 'duplicateTarget':
      return 'This already has a move above.';
    case 'currencyFallsToZero':
      return 'A currency must fall by less than 100%.';
    case 'belowMinimum':
    case 'aboveMaximum':
      return formatMoveError(reason);
  }
}

export type ScenarioControl = Control<ScenarioValues, unknown, SavedScenario>;

export function parseMovePercent(percentText: string) {
  return parseTypedNumber(percentText, { kind: 'percent', isSigned: true });
}

/** Returns the scenario that `values` describe, or a message for each invalid field. */
export function resolveScenarioForm(
  id: string,
  values: ScenarioValues,
  savedScenarios: readonly SavedScenario[],
): ResolverResult<ScenarioValues, SavedScenario> {
  const errors: FieldErrors<ScenarioValues> = {};
  const moveErrors: { percentText: FieldError }[] = [];
  const moves = values.moves.map(({ target, percentText }, index): ScenarioMove => {
    const parsed = parseMovePercent(percentText);
    if (parsed.isValid) return { target, movePercent: parsed.value.toFixed() };
    moveErrors[index] = { percentText: { type: parsed.code, message: parsed.message } };
    // A placeholder keeps the indexes of the other moves. The error above prevents saving it.
    return { target, movePercent: '0' };
  });
  const scenario = { id, name: values.name.trim(), moves };

  for (const error of validateScenario(scenario, savedScenarios)) {
    const fieldError = { type: error.reason, message: formatScenarioError(error) };
    if (error.field === 'move') moveErrors[error.moveIndex] = { percentText: fieldError };
    else errors[error.field] = fieldError;
  }
  if (moveErrors.length > 0) errors.moves ??= moveErrors;
  return Object.keys(errors).length > 0 ? { values: {}, errors } : { values: scenario, errors: {} };
}
