import type { Environment } from '../../src/domain/account';
import type { Credentials } from '../../src/services';

export const STAND_IN_CREDENTIALS: Record<Environment, Credentials> = {
  live: {
    environment: 'live',
    username: 'live-trader',
    password: 'Live-password-1',
    apiKey: '11aa22bb33cc44dd55ee66ff77aa88bb99cc00dd',
  },
  demo: {
    environment: 'demo',
    username: 'demo-trader',
    password: 'Demo-password-1',
    apiKey: 'de30de30de30de30de30de30de30de30de30de30',
  },
};
