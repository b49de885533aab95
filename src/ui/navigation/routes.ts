import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { SavedScenario } from '../../domain/stress/scenario';
import type { AccountKey } from '../../domain/account';
import type { MarketChoice } from '../../domain/plan/market-options';
import type { GlossaryTopic } from '../screens/glossary/glossary-topics';

export type TabParams = {
  Home: undefined;
  Positions: undefined;
  /** The market that Market search chose. It does not apply to another account. */
  Plan: { accountKey: AccountKey; market: MarketChoice } | undefined;
  Account: undefined;
};

export type RootParams = {
  Welcome: undefined;
  Tabs: NavigatorScreenParams<TabParams> | undefined;

  Connect: undefined;
  AccountPicker: undefined;

  Position: { dealId: string; focus?: 'cover' | 'price' };
  SetAllCover: undefined;
  ReduceCovers: undefined;

  Orders: undefined;
  Checks: undefined;
  CheckPositions: { kind: 'coverExhausted' | 'coverMissing' | 'priceMissing' };
  PartialClose: { dealId: string };
  /** `dealId` is that of the closed position. */
  Roll: { dealId: string };
  PlanMismatch: { planId: string };
  UnreadableRows: undefined;
  MarginComparison: undefined;

  /** `dealId` selects that position's market. */
  StressTest: { dealId: string } | undefined;
  /** `scenario` is a saved scenario, or a draft with a new id. */
  ScenarioEditor: { scenario: SavedScenario };
  Thresholds: undefined;

  MarketSearch: undefined;

  FundingRates: undefined;
  ChargeHistory: undefined;

  Widgets: undefined;
  Backup: undefined;
  Privacy: undefined;
  /** Without a `topic`, it shows every term. */
  Glossary: { topic: GlossaryTopic } | undefined;
};

export type ScreenProps<Name extends keyof RootParams> = NativeStackScreenProps<RootParams, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootParams {}
  }
}
