import { act, screen } from '@testing-library/react-native';
import { switchAccount } from '../../src/state/connection';
import { SEARCH_DEBOUNCE_MS } from '../../src/ui/screens/market-search/use-market-search';
import { advanceClock, openTab, press, typeInField, waitForSync } from './render-app';

export const GOLD_EPIC = 'CS.D.USCGC.TODAY.IP';

export async function openMarketSearch() {
  await openTab('Plan');
  await press(/^Choose a market|, Change$/);
  await screen.findByLabelText('Search markets');
}

/** Types `searchText` and lets the debounce elapse. */
export async function searchFor(environment, searchText) {
  await typeInField('Search markets', searchText);
  await advanceClock(environment, SEARCH_DEBOUNCE_MS);
}

/** Chooses Spot Gold, which the worked example holds at an offer of 3,873.8. */
export async function planGold(amountText) {
  await openMarketSearch();
  await press(/^Spot Gold, Daily$/);
  await screen.findByText('Daily · buy at 3,873.8');
  await typeInField('Amount', amountText);
}

export async function chooseSearchedMarket(environment, searchText, optionName) {
  await openMarketSearch();
  await searchFor(environment, searchText);
  await press(optionName);
}

export async function saveGoldPlan(amountText) {
  await planGold(amountText);
  await press('Save plan');
  await screen.findByText('Open');
}

export async function selectAccountById({ app }, accountId) {
  await act(() => switchAccount(app, accountId));
  await waitForSync();
}
