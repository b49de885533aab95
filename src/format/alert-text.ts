import type { Environment } from '../domain/account';
import type { AccountCloseOut, Alert, AlertGroup } from '../domain/alerts';
import { formatDistance } from './ratios';
import { formatNameList, selectNoun } from './text';

interface AlertText {
  title: string;
  body: string;
}

type NearCloseOutAlert = Extract<Alert, { kind: 'nearCloseOut' }>;

function formatMove(distancePercent: number, isEstimate: boolean): string {
  return `A move of ${isEstimate ? 'about ' : ''}${formatDistance(distancePercent)}`;
}

function formatAccountMove(account: AccountCloseOut): string {
  const move = formatMove(account.distancePercent, account.isEstimate);
  const condition = account.includesOrders ? ' if your pending orders open' : '';
  return `${move} against you in all markets would reach it${condition}.`;
}

function formatNearCloseOut(alert: NearCloseOutAlert, marketNames: string[]): AlertText {
  const [nearestName] = marketNames;
  if (alert.scope === 'account') {
    if (alert.account.isReached) {
      return { title: 'Close-out level reached', body: 'IG can close your positions now.' };
    }
    const nearestText = nearestName ? ` The nearest position is ${nearestName}.` : '';
    return {
      title: 'Your account is near close-out',
      body: formatAccountMove(alert.account) + nearestText,
    };
  }

  const { account, distancePercent, position } = alert;
  const move = formatMove(distancePercent, position.risk.isEstimate);
  // One market's distance alone would overstate safety when the whole account's is shorter.
  const isAccountNearer =
    account !== null &&
    account.distancePercent < distancePercent &&
    formatDistance(account.distancePercent) !== formatDistance(distancePercent);
  const accountText = isAccountNearer ? ` ${formatAccountMove(account)}` : '';
  const verb = selectNoun(marketNames.length, 'is', 'are');
  return {
    title: `${formatNameList(marketNames, 2)} ${verb} near close-out`,
    body: `${move} in ${nearestName} alone would reach close-out.${accountText}`,
  };
}

function formatAlertOfKind(alert: Alert, marketNames: string[]): AlertText {
  switch (alert.kind) {
    case 'marginCall':
      return {
        title:
          alert.state === 'closeOut'
            ? 'Your account is at the close-out level'
            : 'Your account is on margin call',
        body: 'IG can close positions from here. Tap to see what would end it.',
      };
    case 'nearCloseOut':
      return formatNearCloseOut(alert, marketNames);
    case 'marginRateChange':
      return {
        title: `Margin rate changed on ${formatNameList(marketNames, 2)}`,
        body: 'IG now asks for a different margin. Check what is free to trade.',
      };
  }
}

/** Notifications can show on a locked screen, so the text holds no amount. */
export function formatAlertGroup(group: AlertGroup, environment: Environment): AlertText {
  const names = group.flatMap(({ position }) => position?.valuation.position.instrument.name ?? []);
  const { title, body } = formatAlertOfKind(group[0], [...new Set(names)]);
  return { title: environment === 'demo' ? `Demo: ${title}` : title, body };
}
