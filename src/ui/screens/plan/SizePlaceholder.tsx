import { spacing } from '../../../theme/layout';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';

export const SIZE_LABEL = 'Size to open at IG';

/** Shown instead of the size. `prompt` names the entry that is still missing. */
export function SizePlaceholder({ prompt }: { prompt: string }) {
  return (
    <Stack gap={spacing.xs}>
      <Text tone="muted">{SIZE_LABEL}</Text>
      <Text variant="figure" tone="muted">
        {prompt}
      </Text>
      <Text variant="small" tone="muted">
        The amount is the money you put behind the trade. Times the leverage, it gives your
        exposure.
      </Text>
    </Stack>
  );
}
