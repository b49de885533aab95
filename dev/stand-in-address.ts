import type { Environment } from '../src/domain/account';

export const STAND_IN_PORT = 4780;

export function getBasePath(environment: Environment): string {
  return `/${environment}/gateway/deal`;
}

export function getBaseUrls(standInUrl: string): Record<Environment, string> {
  return { live: standInUrl + getBasePath('live'), demo: standInUrl + getBasePath('demo') };
}
