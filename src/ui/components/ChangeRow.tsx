import { memo } from 'react';
import type { Tone } from '../../theme/colors';
import { RowFrame } from './RowFrame';
import { SplitLine } from './SplitLine';
import { Text } from './Text';

interface ChangeRowProps {
  label: string;
  before: string;
  /** Shown alone when it equals `before`. */
  after: string;
  afterTone?: Tone;
}

export const ChangeRow = memo(function ChangeRow({
  label,
  before,
  after,
  afterTone,
}: ChangeRowProps) {
  const isChanged = before !== after;
  return (
    <RowFrame
      spokenLabel={isChanged ? `${label}, from ${before} to ${after}` : `${label}, ${after}`}
    >
      <SplitLine
        start={<Text tone="muted">{label}</Text>}
        end={
          <Text tone="muted" align="right" isTabular>
            {isChanged && `${before} → `}
            <Text tone={afterTone} weight="medium" isTabular>
              {after}
            </Text>
          </Text>
        }
      />
    </RowFrame>
  );
});
