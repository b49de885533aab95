import {
  EMPTY_ACCOUNT_DATA,
  EMPTY_STORED_DATA,
  getAccountData,
  replaceAccountData,
} from '../../src/domain/stored-data';

export const ACCOUNT_KEY = 'live:ABC12';

export function buildStoredData(accountOverrides = {}, overrides = {}) {
  return {
    ...EMPTY_STORED_DATA,
    accounts: { [ACCOUNT_KEY]: { ...EMPTY_ACCOUNT_DATA, ...accountOverrides } },
    ...overrides,
  };
}

export function updateAccountData(data, overrides) {
  return replaceAccountData(data, ACCOUNT_KEY, {
    ...getAccountData(data, ACCOUNT_KEY),
    ...overrides,
  });
}
