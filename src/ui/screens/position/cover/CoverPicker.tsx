import { memo, useCallback } from 'react';
import { View } from 'react-native';
import {
  calculateCoverScaleIndex,
  calculateMarginPercent,
  COVER_SCALE_PERCENTS,
} from '../../../../domain/cover/cover-scale';
import type { PositionValuation } from '../../../../domain/valuation/position-valuation';
import { formatCoverPercent, formatPercent } from '../../../../format/ratios';
import { spacing } from '../../../../theme/layout';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { Slider } from '../../../components/Slider';
import { COVER_PRESETS } from '../../../common/cover-presets';
import type { CoverEditor } from './use-cover-editor';

interface CoverPresetsProps {
  value: number | null;
  onChange: (percent: number) => void;
}

const CoverPresets = memo(function CoverPresets(props: CoverPresetsProps) {
  return <SegmentedControl label="Cover presets" options={COVER_PRESETS} {...props} />;
});

/** Sets the cover percentage without the keyboard. */
export function CoverPicker({
  valuation,
  editor,
}: {
  valuation: PositionValuation;
  editor: CoverEditor;
}) {
  const { source, setSource } = editor.fields;
  const coverPercent = editor.cover?.ratios?.coverPercent;
  const marginPercent = calculateMarginPercent(valuation);
  const setPercent = useCallback(
    (percent: number) => setSource({ field: 'coverPercent', text: String(percent) }),
    [setSource],
  );
  const preset = COVER_PRESETS.find(
    ({ value }) => source?.field === 'coverPercent' && Number(source.text) === value,
  );
  return (
    <View style={{ paddingBottom: spacing.sm }}>
      <Slider
        label="Cover level"
        valueText={
          coverPercent === undefined ? 'No cover' : `${formatCoverPercent(coverPercent)} cover`
        }
        value={calculateCoverScaleIndex(coverPercent ?? 0)}
        minimum={0}
        maximum={COVER_SCALE_PERCENTS.length - 1}
        onChange={(index) => {
          const percent = COVER_SCALE_PERCENTS[index];
          if (percent !== undefined) setPercent(percent);
        }}
        marker={
          marginPercent === null
            ? undefined
            : {
                value: calculateCoverScaleIndex(marginPercent),
                label: `IG’s margin, ${formatPercent(marginPercent)}`,
              }
        }
      />
      <CoverPresets value={preset?.value ?? null} onChange={setPercent} />
    </View>
  );
}
