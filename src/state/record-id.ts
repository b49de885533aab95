import type { AppStore } from './app-store';

/** For plans and scenarios. The random part keeps ids from two phones apart in one backup. */
export function createRecordId({ services }: AppStore): string {
  return `${services.clock.getTime().toString(36)}-${Math.random().toString(36).slice(2)}`;
}
