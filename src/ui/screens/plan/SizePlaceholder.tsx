import { spacing } from '../../../theme/layout';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';

export const SIZE_LABEL = 'Size to open at IG';

/** Shown instead of the size. `prompt` names the entry that is still missing. */
export function SizePlaceholder({ prompt, hint }: { prompt: string; hint?: string }) {
  return (
    <Stack gap={spacing.xs}>
      <Text tone="muted">{SIZE_LABEL}</Text>
      <Text variant="figure" tone="muted">
        {prompt}
      </Text>
      {hint && (
        <Text variant="small" tone="muted">
          {hint}
        </Text>
      )}
    </Stack>
  );
}
