import { formatPercent } from '../../format/ratios';

/** The options of a `SegmentedControl`, in cover %. */
export const COVER_PRESETS = [10, 20, 25, 50, 100].map((value) => ({
  value,
  label: formatPercent(value),
}));
