import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';
import {
  getWidgetAge,
  type WidgetAge,
  type WidgetFunds,
  type WidgetRisk,
} from '../../../domain/widget-snapshot';
import { buildWidgetSnapshot } from '../../../format/widget-snapshot';
import { selectWidgetInput } from '../../../state/widgets';
import { useAppState } from '../../hooks/use-app';

export interface WidgetContent {
  funds: WidgetFunds;
  risk: WidgetRisk;
  age: WidgetAge;
}

/** Returns what the widgets show now, or null while they show "Not connected". */
export function useWidgetContent(): WidgetContent | null {
  const input = useAppState(useShallow(selectWidgetInput));
  const snapshot = useMemo(() => buildWidgetSnapshot(input), [input]);
  const age = useAppState(({ now }) => (snapshot.isConnected ? getWidgetAge(snapshot, now) : null));
  return snapshot.isConnected && age ? { funds: snapshot.funds, risk: snapshot.risk, age } : null;
}
