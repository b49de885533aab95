import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { View } from 'react-native';
import type { ProjectionOptions } from '../../../domain/risk/deal-projection';
import type { SavedScenario } from '../../../domain/stress/scenario';
import type { ScenarioResult } from '../../../domain/stress/scenario-stress';
import type { StressInput } from '../../../domain/stress/stress-test';
import { formatNameList, selectNoun } from '../../../format/text';
import { createRecordId } from '../../../state/record-id';
import { spacing } from '../../../theme/layout';
import { Card } from '../../components/Card';
import { LinkButton } from '../../components/LinkButton';
import { Text } from '../../components/Text';
import { useApp, useAppState } from '../../hooks/use-app';
import { listScenarioOptions } from './scenario-options';
import { ScenarioList } from './ScenarioList';
import { ScenarioMoves } from './ScenarioMoves';
import { StressDetails } from './StressDetails';
import { StressHero } from './StressHero';
import { StressSwitches } from './StressSwitches';

interface ScenarioPanelProps {
  input: StressInput;
  onChangeOptions: (options: ProjectionOptions) => void;
  onSelect: () => void;
}

function formatUnmovedMarkets({ movedMarkets, unmovedMarkets }: ScenarioResult): string {
  if (movedMarkets.length === 0) return 'This scenario moves none of your markets.';
  if (unmovedMarkets.length === 0) return '';
  const names = formatNameList(unmovedMarkets.map(({ instrument }) => instrument.name));
  return `${names} ${selectNoun(unmovedMarkets.length, 'is', 'are')} left unmoved.`;
}

/** Compares all scenarios until one is chosen, and then shows only its result. */
export function ScenarioPanel({ input, onChangeOptions, onSelect }: ScenarioPanelProps) {
  const app = useApp();
  const navigation = useNavigation();
  const savedScenarios = useAppState((state) => state.data.scenarios);
  const options = useMemo(
    () => listScenarioOptions(input, savedScenarios),
    [input, savedScenarios],
  );
  const [chosenId, setChosenId] = useState<string | null>(null);
  const [draftId, setDraftId] = useState<string | null>(null);
  // `draftId` matches an option once its scenario is saved, which then selects it.
  const chosen =
    options.find(({ id }) => id === draftId) ?? options.find(({ id }) => id === chosenId);

  function chooseScenario(id: string | null) {
    setChosenId(id);
    setDraftId(null);
    onSelect();
  }

  function openEditor(scenario: SavedScenario) {
    setDraftId(scenario.id);
    navigation.navigate('ScenarioEditor', { scenario });
  }

  if (!chosen) {
    return (
      <>
        <ScenarioList
          options={options}
          currentLevelPercent={input.model.valuation.marginLevelPercent}
          onSelect={chooseScenario}
          onCreate={() => openEditor({ id: createRecordId(app), name: '', moves: [] })}
        />
        <View>
          <StressSwitches options={input.options} onChange={onChangeOptions} />
        </View>
      </>
    );
  }

  const { id, name, summary, heroLabel, result, isBuiltIn, draft } = chosen;
  const unmovedText = formatUnmovedMarkets(result);
  return (
    <>
      <View>
        <StressHero label={heroLabel} result={result} />
        {unmovedText ? (
          <Text variant="small" tone="muted">
            {unmovedText}
          </Text>
        ) : null}
      </View>
      {/* The negative margin offsets the touch padding of the link. */}
      <View style={{ marginBottom: -spacing.md }}>
        <Card
          label={name}
          detail={summary}
          actionLabel="Change"
          onPress={() => chooseScenario(null)}
        />
        <LinkButton
          label={isBuiltIn ? 'Copy and adjust' : 'Edit or delete'}
          onPress={() => openEditor({ ...draft, id: isBuiltIn ? createRecordId(app) : id })}
        />
      </View>
      <StressDetails input={input} result={result} onChangeOptions={onChangeOptions} />
      <ScenarioMoves option={chosen} />
    </>
  );
}
