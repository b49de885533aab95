import { listStressMarkets } from '../../../domain/stress/market-stress';
import type { MoveTarget } from '../../../domain/stress/scenario';
import { listMoveTargets } from '../../../domain/stress/scenario-targets';
import { getTargetKey } from '../../../domain/stress/scenario-validation';
import { formatMoveTarget } from '../../../format/stress-text';
import { OptionSheet } from '../../components/OptionSheet';
import { useAppState } from '../../hooks/use-app';

const DETAIL_BY_KIND: Record<MoveTarget['kind'], string> = {
  assetClass: 'Asset class',
  market: 'One of your markets',
  currency: 'Currency · moves its FX pairs',
};

interface TargetSheetProps {
  usedTargets: readonly MoveTarget[];
  onSelect: (target: MoveTarget) => void;
  onClose: () => void;
}

export function TargetSheet({ usedTargets, onSelect, onClose }: TargetSheetProps) {
  const model = useAppState((state) => state.summary?.risk.model);
  const usedKeys = new Set(usedTargets.map(getTargetKey));
  const options = listMoveTargets(model ? listStressMarkets(model) : [])
    .map((target) => ({
      key: getTargetKey(target),
      label: formatMoveTarget(target),
      detail: DETAIL_BY_KIND[target.kind],
      target,
    }))
    .filter(({ key }) => !usedKeys.has(key));
  return (
    <OptionSheet
      title="What moves?"
      options={options}
      onSelect={({ target }) => onSelect(target)}
      onClose={onClose}
    />
  );
}
