import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import type { ScreenProps } from '../../navigation/routes';
import { GLOSSARY_TOPICS } from './glossary-topics';
import { GlossarySection } from './GlossarySection';

export function GlossaryScreen({ route, navigation }: ScreenProps<'Glossary'>) {
  if (route.params) {
    return (
      <Screen>
        <GlossarySection topic={route.params.topic} />
        <Button
          label="See all terms"
          variant="secondary"
          onPress={() => navigation.push('Glossary')}
        />
      </Screen>
    );
  }
  return (
    <Screen>
      {GLOSSARY_TOPICS.map((topic) => (
        <GlossarySection key={topic} topic={topic} />
      ))}
    </Screen>
  );
}
