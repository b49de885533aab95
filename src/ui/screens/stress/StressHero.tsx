import type { StressResult } from '../../../domain/stress/stress-test';
import {
  formatProjectedLevel,
  formatStressCaveat,
  formatStressState,
} from '../../../format/stress-text';
import { HeroFigure } from '../../components/HeroFigure';
import { APPEARANCE_BY_STATE } from './state-appearance';

export function StressHero({ label, result }: { label: string; result: StressResult }) {
  const { state, marginLevelPercent, isEstimate, isNearMarginCall } = result;
  const { tone, status } = APPEARANCE_BY_STATE[state];
  const caveat = formatStressCaveat(result);
  // An incomplete or marginal result is never shown in the colour of safety.
  const badgeStatus = state === 'fine' && (caveat || isNearMarginCall) ? undefined : status;
  return (
    <HeroFigure
      label={label}
      major={
        marginLevelPercent === null ? 'None' : formatProjectedLevel(marginLevelPercent, isEstimate)
      }
      tone={tone}
      badge={{
        label:
          marginLevelPercent === null && state === 'fine' && !isNearMarginCall
            ? 'No margin in use'
            : formatStressState(result),
        status: badgeStatus,
      }}
      caption={caveat}
      captionTone="warning"
    />
  );
}
