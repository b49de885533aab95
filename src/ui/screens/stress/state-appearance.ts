import type { MarginState } from '../../../domain/risk/thresholds';
import type { Status, Tone } from '../../../theme/colors';

export const APPEARANCE_BY_STATE: Record<MarginState, { tone: Tone; status: Status }> = {
  fine: { tone: 'text', status: 'success' },
  marginCall: { tone: 'warning', status: 'warning' },
  closeOut: { tone: 'loss', status: 'danger' },
};
