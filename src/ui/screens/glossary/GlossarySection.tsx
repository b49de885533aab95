import { View } from 'react-native';
import { spacing } from '../../../theme/layout';
import { RowFrame } from '../../components/RowFrame';
import { SectionHeader } from '../../components/SectionHeader';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { TITLE_BY_TOPIC, type GlossaryTopic } from './glossary-topics';

interface GlossarySectionProps {
  topic: GlossaryTopic;
  entries: [term: string, definition: string][];
}

export function GlossarySection({ topic, entries }: GlossarySectionProps) {
  return (
    <View>
      <SectionHeader title={TITLE_BY_TOPIC[topic]} />
      {entries.map(([term, definition]) => (
        <RowFrame key={term} spokenLabel={`${term}. ${definition}`}>
          <Stack gap={spacing.xs}>
            <Text weight="medium">{term}</Text>
            <Text variant="small" tone="muted">
              {definition}
            </Text>
          </Stack>
        </RowFrame>
      ))}
    </View>
  );
}
