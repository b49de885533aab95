import type { Tone } from '../../../theme/colors';
import { Text } from '../../components/Text';

export function Footnote({ text, tone = 'muted' }: { text: string; tone?: Tone }) {
  return (
    <Text variant="small" tone={tone}>
      {text}
    </Text>
  );
}
