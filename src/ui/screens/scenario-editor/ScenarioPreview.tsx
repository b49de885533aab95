import { useDeferredValue, useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import type { AccountSummary } from '../../../domain/account-summary';
import { stressScenario } from '../../../domain/stress/scenario-stress';
import { createStressInput } from '../../../domain/stress/stress-input';
import { DEFAULT_STRESS_OPTIONS } from '../../../domain/stress/stress-test';
import {
  formatProjectedLevel,
  formatStressCaveat,
  formatStressState,
} from '../../../format/stress-text';
import { ChangeRow } from '../../components/ChangeRow';
import { Row } from '../../components/Row';
import { SectionHeader } from '../../components/SectionHeader';
import { useAppState } from '../../hooks/use-app';
import { OutcomeRows } from '../stress/OutcomeRows';
import { APPEARANCE_BY_STATE } from '../stress/state-appearance';
import { resolveScenarioForm, type MoveValues, type ScenarioControl } from './scenario-form';

/** Returns null while a move is invalid. */
function previewMoves(summary: AccountSummary, moves: MoveValues[]) {
  const { values } = resolveScenarioForm('preview', { name: 'preview', moves }, []);
  if (!values.moves) return null;
  return stressScenario(createStressInput(summary, DEFAULT_STRESS_OPTIONS), {
    moves: values.moves,
  });
}

export function ScenarioPreview({ control }: { control: ScenarioControl }) {
  const summary = useAppState((state) => state.summary);
  const moves = useDeferredValue(useWatch({ control, name: 'moves' }));
  const result = useMemo(() => summary && previewMoves(summary, moves), [summary, moves]);
  if (!summary || !result) return null;
  const { equity, marginLevelPercent } = summary.valuation;
  const { tone } = APPEARANCE_BY_STATE[result.state];
  return (
    <View>
      <SectionHeader
        title="On your account"
        subtitle={`If orders fill and ordinary stops don’t hold. ${formatStressCaveat(result)}`.trim()}
      />
      <Row label="Outcome" value={formatStressState(result)} valueTone={tone} />
      <ChangeRow
        label="Margin level"
        before={formatProjectedLevel(marginLevelPercent)}
        after={formatProjectedLevel(result.marginLevelPercent, result.isEstimate)}
        afterTone={tone}
      />
      <OutcomeRows equityNow={equity} result={result} />
    </View>
  );
}
