import type { Environment } from '../domain/account';
import type { Alert } from '../domain/alerts';
import { formatDistance } from './ratios';

interface AlertText {
  title: string;
  body: string;
}

function formatNearCloseOut(alert: Extract<Alert, { kind: 'nearCloseOut' }>): AlertText {
  const name = alert.position?.valuation.position.instrument.name;
  const distance = formatDistance(alert.distancePercent);
  if (alert.scope === 'market') {
    return {
      title: `${name} is near close-out`,
      body: `A ${distance} move in this market alone would reach the close-out level.`,
    };
  }
  const orders = alert.scope === 'accountWithOrders' ? ' if your pending orders open' : '';
  const cause =
    alert.distancePercent === 0
      ? 'It is at the close-out level now.'
      : `A ${distance} move against you in all markets would reach it${orders}.`;
  return {
    title: 'Your account is near close-out',
    body: name ? `${cause} The nearest position is ${name}.` : cause,
  };
}

function formatAlertOfKind(alert: Alert): AlertText {
  switch (alert.kind) {
    case 'marginCall':
      return {
        title:
          alert.state === 'closeOut'
            ? 'Your account is at the close-out level'
            : 'Your account is on margin call',
        body: 'IG can close positions from here. Open the app to see what would end it.',
      };
    case 'nearCloseOut':
      return formatNearCloseOut(alert);
    case 'marginRateChange':
      return {
        title: `Margin rate changed on ${alert.position.valuation.position.instrument.name}`,
        body: 'IG has changed its margin rates for this market. Check what is free to trade.',
      };
  }
}

/** Notifications can show on a locked screen, so the text holds no amount. */
export function formatAlert(alert: Alert, environment: Environment): AlertText {
  const { title, body } = formatAlertOfKind(alert);
  return { title: environment === 'demo' ? `Demo: ${title}` : title, body };
}
