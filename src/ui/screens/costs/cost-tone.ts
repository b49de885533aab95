import { isNegative } from 'dinero.js';
import type { Money } from '../../../domain/money';
import type { Tone } from '../../../theme/colors';

export function getCostTone(cost: Money): Tone {
  return isNegative(cost) ? 'gain' : 'text';
}
