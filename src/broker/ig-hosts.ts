import type { Environment } from '../domain/account';

export const IG_BASE_URLS: Record<Environment, string> = {
  live: 'https://api.ig.com/gateway/deal',
  demo: 'https://demo-api.ig.com/gateway/deal',
};
