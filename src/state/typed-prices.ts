import { upsertBy } from '../domain/collections';
import type { Decimal } from '../domain/decimal';
import { commitSelectedAccount, type AppStore } from './app-store';

export function saveTypedPrice(app: AppStore, dealId: string, price: Decimal): Promise<void> {
  const typedPrice = { dealId, price: price.toString(), recordedAt: app.services.clock.getTime() };
  return commitSelectedAccount(app, (data) => ({
    ...data,
    typedPrices: upsertBy(data.typedPrices, [typedPrice], (entry) => entry.dealId),
  }));
}
