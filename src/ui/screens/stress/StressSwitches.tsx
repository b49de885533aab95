import { memo } from 'react';
import type { ProjectionOptions } from '../../../domain/risk/deal-projection';
import { SwitchRow } from '../../components/SwitchRow';

interface StressSwitchesProps {
  options: ProjectionOptions;
  onChange: (options: ProjectionOptions) => void;
}

export const StressSwitches = memo(function StressSwitches({
  options,
  onChange,
}: StressSwitchesProps) {
  return (
    <>
      <SwitchRow
        label="Assume my orders fill"
        value={options.shouldFillOrders}
        onChange={(shouldFillOrders) => onChange({ ...options, shouldFillOrders })}
      />
      <SwitchRow
        label="Assume my stops hold"
        detail={options.shouldFillStops ? 'A price can gap past an ordinary stop' : undefined}
        value={options.shouldFillStops}
        onChange={(shouldFillStops) => onChange({ ...options, shouldFillStops })}
      />
    </>
  );
});
