import type { Plan } from './plan';

/** Open plans first, and the newest first within each group. */
export function sortPlans(plans: readonly Plan[]): Plan[] {
  const getRank = ({ status }: Plan) => (status === 'open' ? 0 : 1);
  // Plans are stored oldest first, so reversing puts the later of two equal times first.
  return [...plans].reverse().sort((a, b) => getRank(a) - getRank(b) || b.createdAt - a.createdAt);
}
