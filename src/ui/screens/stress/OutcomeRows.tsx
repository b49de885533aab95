import type { Money } from '../../../domain/money';
import type { StressResult } from '../../../domain/stress/stress-test';
import { markEstimate } from '../../../format/estimate';
import { formatMoney } from '../../../format/money';
import { formatProjectedLevel } from '../../../format/stress-text';
import { ChangeRow } from '../../components/ChangeRow';
import { Row } from '../../components/Row';
import { APPEARANCE_BY_STATE } from './state-appearance';

export function OutcomeRows({ equityNow, result }: { equityNow: Money; result: StressResult }) {
  const { state, finalState, depositNeeded, isEstimate } = result;
  return (
    <>
      {state !== finalState && (
        <Row
          label="Lowest level on the way"
          detail="IG could act before the level recovers"
          value={formatProjectedLevel(result.lowestMarginLevelPercent, isEstimate)}
          valueTone={APPEARANCE_BY_STATE[state].tone}
        />
      )}
      <ChangeRow
        label="Equity"
        before={formatMoney(equityNow)}
        after={markEstimate(formatMoney(result.equity), isEstimate)}
      />
      {depositNeeded ? (
        <Row
          label="Deposit to end the call"
          value={markEstimate(formatMoney(depositNeeded), isEstimate)}
          valueDetail="if margin doesn’t shrink"
        />
      ) : (
        <Row label="Deposit needed" value="None" />
      )}
    </>
  );
}
