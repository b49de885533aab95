import { useMemo, useRef, useState } from 'react';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import type { AccountSummary } from '../../../domain/account-summary';
import { createStressInput } from '../../../domain/stress/stress-input';
import { DEFAULT_STRESS_OPTIONS } from '../../../domain/stress/stress-test';
import { selectAccountKey } from '../../../state/app-state';
import { spacing } from '../../../theme/layout';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useAppState } from '../../hooks/use-app';
import type { ScreenProps } from '../../navigation/routes';
import { FiguresNotice } from '../../common/FiguresNotice';
import { NoFigures } from '../../common/NoFigures';
import { CurrentStateBanner } from './CurrentStateBanner';
import { MarketPanel } from './MarketPanel';
import { NothingToStress } from './NothingToStress';
import { ScenarioPanel } from './ScenarioPanel';
import { useStressMarket } from './use-stress-market';

const MODES = [
  { value: 'market', label: 'One market' },
  { value: 'scenario', label: 'Scenario' },
] as const;

function StressTest({ summary, dealId }: { summary: AccountSummary; dealId: string | undefined }) {
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const [mode, setMode] = useState<(typeof MODES)[number]['value']>('market');
  const [options, setOptions] = useState(DEFAULT_STRESS_OPTIONS);
  const input = useMemo(() => createStressInput(summary, options), [summary, options]);
  const { markets, market, selectMarketKey } = useStressMarket(input.model, dealId);

  if (!market) {
    return (
      <Screen>
        <FiguresNotice />
        <CurrentStateBanner risk={summary.risk} />
        <NothingToStress leftOut={input.model.leftOut} />
      </Screen>
    );
  }
  return (
    <Screen gap={spacing.lg} scrollRef={scrollRef}>
      <FiguresNotice />
      <SegmentedControl label="What to test" options={MODES} value={mode} onChange={setMode} />
      <CurrentStateBanner risk={summary.risk} />
      {mode === 'market' ? (
        <MarketPanel
          key={market.key}
          input={input}
          market={market}
          markets={markets}
          onSelectMarketKey={selectMarketKey}
          onChangeOptions={setOptions}
        />
      ) : (
        <ScenarioPanel
          input={input}
          onChangeOptions={setOptions}
          onSelect={() => scrollRef.current?.scrollTo({ y: 0, animated: false })}
        />
      )}
    </Screen>
  );
}

export function StressTestScreen({ route }: ScreenProps<'StressTest'>) {
  const summary = useAppState((state) => state.summary);
  const accountKey = useAppState(selectAccountKey);
  if (summary)
    return <StressTest key={accountKey} summary={summary} dealId={route.params?.dealId} />;
  return (
    <Screen>
      <NoFigures
        connectTitle="Connect to run a stress test"
        connectMessage="See what a fall or a rally would do to your margin level."
        hasHero
      />
    </Screen>
  );
}
