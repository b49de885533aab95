import type { Money } from '../../../domain/money';
import type { StressResult } from '../../../domain/stress/stress-test';
import { formatMoney } from '../../../format/money';
import { formatProjectedLevel } from '../../../format/stress-text';
import { ChangeRow } from '../../components/ChangeRow';
import { Row } from '../../components/Row';
import { APPEARANCE_BY_STATE } from './state-appearance';

export function OutcomeRows({ equityNow, result }: { equityNow: Money; result: StressResult }) {
  const { state, finalState, depositNeeded, isEstimate } = result;
  const estimateSign = isEstimate ? '≈' : '';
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
        after={estimateSign + formatMoney(result.equity)}
      />
      {depositNeeded ? (
        <Row
          label="Deposit to end the call"
          value={estimateSign + formatMoney(depositNeeded)}
          valueDetail="if margin doesn’t shrink"
        />
      ) : (
        <Row label="Deposit needed" value="None" />
      )}
    </>
  );
}
