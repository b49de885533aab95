import type { Clock } from '../services';

export const systemClock: Clock = {
  getTime: () => Date.now(),
  scheduleCallback(callback, delayMs) {
    const timer = setTimeout(callback, delayMs);
    return () => clearTimeout(timer);
  },
};
