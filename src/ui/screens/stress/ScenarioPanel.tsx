import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { View } from 'react-native';
import type { ProjectionOptions } from '../../../domain/risk/deal-projection';
import type { SavedScenario } from '../../../domain/stress/scenario';
import type { StressInput, StressResult } from '../../../domain/stress/stress-test';
import { formatNameList, selectNoun } from '../../../format/text';
import { createRecordId } from '../../../state/record-id';
import { spacing } from '../../../theme/layout';
import { SectionHeader } from '../../components/SectionHeader';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useApp, useAppState } from '../../hooks/use-app';
import { listScenarioOptions } from './scenario-options';
import { ScenarioCard } from './ScenarioCard';
import { ScenarioMoves } from './ScenarioMoves';
import { StressDetails } from './StressDetails';
import { StressHero } from './StressHero';

interface ScenarioPanelProps {
  input: StressInput;
  onChangeOptions: (options: ProjectionOptions) => void;
  onSelect: () => void;
}

function formatUnmovedMarkets({ unmovedMarkets }: StressResult, movedCount: number): string {
  if (movedCount === 0) return 'This scenario moves none of your markets.';
  if (unmovedMarkets.length === 0) return '';
  const names = formatNameList(unmovedMarkets.map(({ instrument }) => instrument.name));
  return `${names} ${selectNoun(unmovedMarkets.length, 'is', 'are')} left unmoved.`;
}

/** Choosing a scenario collapses the list, so that its whole result follows its card. */
export function ScenarioPanel({ input, onChangeOptions, onSelect }: ScenarioPanelProps) {
  const app = useApp();
  const navigation = useNavigation();
  const savedScenarios = useAppState((state) => state.data.scenarios);
  const options = useMemo(
    () => listScenarioOptions(input, savedScenarios),
    [input, savedScenarios],
  );
  const [chosenId, setChosenId] = useState<string | null>(null);
  const [isListRequested, setIsListRequested] = useState(false);
  const chosen = options.find(({ id }) => id === chosenId);
  const selected = chosen ?? options[0];
  if (!selected) return null;
  const { result } = selected;
  const unmovedText = formatUnmovedMarkets(result, result.movedMarkets.length);

  function chooseScenario(id: string) {
    setChosenId(id);
    setIsListRequested(false);
    onSelect();
  }

  function openEditor(scenario: SavedScenario) {
    // The id matches an option once the scenario is saved, which then selects it.
    chooseScenario(scenario.id);
    navigation.navigate('ScenarioEditor', { scenario });
  }

  return (
    <>
      <View>
        <StressHero label={selected.heroLabel} result={result} />
        {unmovedText ? (
          <Text variant="small" tone="muted">
            {unmovedText}
          </Text>
        ) : null}
      </View>
      {chosen && !isListRequested ? (
        <View>
          <SectionHeader
            title="Scenario"
            action={{ label: 'All scenarios', onPress: () => setIsListRequested(true) }}
          />
          <Stack gap={spacing.md}>
            <ScenarioCard option={chosen} onPress={() => setIsListRequested(true)} />
            <ScenarioMoves
              option={chosen}
              onEdit={() =>
                openEditor({
                  ...chosen.draft,
                  id: chosen.isBuiltIn ? createRecordId(app) : chosen.id,
                })
              }
            />
          </Stack>
        </View>
      ) : (
        <View>
          <SectionHeader
            title="Scenarios"
            action={{
              label: 'Make your own',
              onPress: () => openEditor({ id: createRecordId(app), name: '', moves: [] }),
            }}
          />
          <View role="radiogroup" aria-label="Scenarios">
            <Stack>
              {options.map((option) => (
                <ScenarioCard
                  key={option.id}
                  option={option}
                  isSelected={option === selected}
                  onPress={() => chooseScenario(option.id)}
                />
              ))}
            </Stack>
          </View>
        </View>
      )}
      <StressDetails
        key={selected.id}
        input={input}
        result={result}
        onChangeOptions={onChangeOptions}
      />
    </>
  );
}
