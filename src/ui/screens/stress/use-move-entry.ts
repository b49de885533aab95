import { useState } from 'react';
import {
  convertPercentToPoints,
  convertPointsToPercent,
  validateMovePercent,
} from '../../../domain/risk/move';
import type { ProjectedMarket } from '../../../domain/risk/projection-model';
import { formatSignedPoints } from '../../../format/prices';
import { formatMoveEntry, formatMoveError, formatRiseHint } from '../../../format/stress-text';
import { parseTypedNumber } from '../../../format/typed-number';
import { useLinkedFields } from '../../hooks/use-linked-fields';

type MoveUnit = 'percent' | 'points';

interface Move {
  unit: MoveUnit;
  value: number;
}

function getMovePercent(market: ProjectedMarket, { unit, value }: Move): number {
  return unit === 'percent' ? value : convertPointsToPercent(market, value);
}

function parseMove(
  market: ProjectedMarket,
  unit: MoveUnit,
  text: string,
): { move?: Move; error?: string } {
  const parsed = parseTypedNumber(text, { kind: unit, isSigned: true });
  if (!parsed.isValid) return { error: parsed.message };
  const move = { unit, value: parsed.value.toNumber() };
  const error = validateMovePercent(getMovePercent(market, move));
  return error ? { error: formatMoveError(error) } : { move };
}

/** Links the slider and both fields. While typed text is invalid, the last valid move stays. */
export function useMoveEntry(market: ProjectedMarket, initialPercent: number) {
  const { source, setSource, getFieldProps } = useLinkedFields<MoveUnit>();
  const [move, setMove] = useState<Move>({ unit: 'percent', value: initialPercent });
  const [typedPercent, setTypedPercent] = useState(initialPercent);
  const movePercent = getMovePercent(market, move);
  // A sign on its own is the start of a number, not an error.
  const error =
    source && !/^[\s+−-]*$/.test(source.text)
      ? parseMove(market, source.field, source.text).error
      : undefined;

  function createFieldProps(unit: MoveUnit, derivedText: string) {
    const fieldProps = getFieldProps(unit, derivedText);
    const onChangeText = (text: string) => {
      fieldProps.onChangeText(text);
      const typedMove = parseMove(market, unit, text).move;
      if (!typedMove) return;
      setMove(typedMove);
      setTypedPercent(getMovePercent(market, typedMove));
    };
    return { ...fieldProps, onChangeText, isInvalid: Boolean(error) && source?.field === unit };
  }

  return {
    movePercent,
    /** The last typed move. The slider does not change it. */
    typedPercent,
    error,
    hint: source ? formatRiseHint(movePercent) : undefined,
    percentFieldProps: createFieldProps('percent', formatMoveEntry(movePercent)),
    pointsFieldProps: createFieldProps(
      'points',
      formatSignedPoints(convertPercentToPoints(market, movePercent)),
    ),
    slideToPercent: (value: number) => {
      setSource(null);
      setMove({ unit: 'percent', value });
    },
  };
}
