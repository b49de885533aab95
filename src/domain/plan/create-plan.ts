import { convertMoneyToDecimal } from '../money';
import type { PlanPreview } from './calculate-plan';
import type { Plan } from './plan';

export function createPlan(
  { terms, amount, size }: PlanPreview,
  { id, createdAt, existingDealIds }: Pick<Plan, 'id' | 'createdAt' | 'existingDealIds'>,
): Plan {
  const { instrument, sizeUnit } = terms.details;
  return {
    id,
    epic: instrument.epic,
    marketName: instrument.name,
    expiry: instrument.expiry,
    direction: terms.direction,
    amount: convertMoneyToDecimal(amount).toString(),
    size: size.toString(),
    sizeStep: terms.sizeStep.toString(),
    sizeUnit,
    currency: terms.currency,
    existingDealIds,
    createdAt,
    status: 'open',
    matchedDealId: null,
  };
}
