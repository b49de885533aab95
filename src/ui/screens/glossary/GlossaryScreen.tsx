import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { matchesQuery } from '../../../domain/search-query';
import { spacing } from '../../../theme/layout';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { TextField } from '../../components/TextField';
import type { ScreenProps } from '../../navigation/routes';
import { DEFINITIONS_BY_TOPIC } from './glossary-entries';
import { GLOSSARY_TOPICS } from './glossary-topics';
import { GlossarySection } from './GlossarySection';

function findSections(query: string) {
  return GLOSSARY_TOPICS.map((topic) => ({
    topic,
    entries: Object.entries(DEFINITIONS_BY_TOPIC[topic]).filter(([term]) =>
      matchesQuery(term, query),
    ),
  })).filter(({ entries }) => entries.length > 0);
}

function AllTerms() {
  const [query, setQuery] = useState('');
  const sections = findSections(query);
  return (
    <Screen gap={spacing.lg}>
      <TextField
        label="Search terms"
        isLabelHidden
        returnKeyType="search"
        value={query}
        onChangeText={setQuery}
      />
      {sections.map((section) => (
        <GlossarySection key={section.topic} {...section} />
      ))}
      {sections.length === 0 && (
        <EmptyState icon={SearchX} title="Nothing matches" message="Try part of the term." />
      )}
    </Screen>
  );
}

export function GlossaryScreen({ route, navigation }: ScreenProps<'Glossary'>) {
  if (!route.params) return <AllTerms />;
  const { topic } = route.params;
  return (
    <Screen>
      <GlossarySection topic={topic} entries={Object.entries(DEFINITIONS_BY_TOPIC[topic])} />
      <Button
        label="See all terms"
        variant="secondary"
        onPress={() => navigation.push('Glossary')}
      />
    </Screen>
  );
}
