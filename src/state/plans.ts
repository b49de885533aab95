import { getCoveredDealIds } from '../domain/cover/cover-edits';
import type { PlanPreview } from '../domain/plan/calculate-plan';
import { createPlan } from '../domain/plan/create-plan';
import { linkPlans } from '../domain/sync/link-plans';
import { commitSelectedAccount, type AppStore } from './app-store';
import { createRecordId } from './record-id';

export function savePlan(app: AppStore, preview: PlanPreview): Promise<void> {
  const { epic } = preview.terms.details.instrument;
  return commitSelectedAccount(app, (data) => {
    const existingDealIds = (data.snapshot?.positions ?? [])
      .filter((position) => position.instrument.epic === epic)
      .map((position) => position.dealId);
    const createdAt = app.services.clock.getTime();
    const plan = createPlan(preview, { id: createRecordId(app), createdAt, existingDealIds });
    return { ...data, plans: [...data.plans, plan] };
  });
}

export function cancelPlan(app: AppStore, planId: string): Promise<void> {
  return commitSelectedAccount(app, (data) => ({
    ...data,
    plans: data.plans.map((plan) =>
      plan.id === planId && plan.status === 'open' ? { ...plan, status: 'cancelled' } : plan,
    ),
  }));
}

/** Matches an open plan to an uncovered position whose size differs from the plan's. */
export function linkPlan(app: AppStore, planId: string, dealId: string): Promise<void> {
  return commitSelectedAccount(app, (data) => {
    const plan = data.plans.find(({ id, status }) => id === planId && status === 'open');
    if (!plan || getCoveredDealIds(data).has(dealId)) return data;
    return linkPlans(data, [{ plan, dealId }], app.services.clock.getTime());
  });
}
