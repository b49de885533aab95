import type { Timestamp } from '../../src/domain/time';
import type { Clock } from '../../src/services';

export interface ManualClock extends Clock {
  /** Moves the time forward and runs the callbacks that fall due, in order. */
  advanceBy(durationMs: number): void;
}

export function createManualClock(startTime: Timestamp): ManualClock {
  let now = startTime;
  const timers = new Set<{ dueAt: Timestamp; callback: () => void }>();
  const findNextTimer = (endTime: Timestamp) =>
    [...timers]
      .filter(({ dueAt }) => dueAt <= endTime)
      .sort((first, second) => first.dueAt - second.dueAt)[0];

  return {
    getTime: () => now,
    scheduleCallback(callback, delayMs) {
      const timer = { dueAt: now + delayMs, callback };
      timers.add(timer);
      return () => timers.delete(timer);
    },
    advanceBy(durationMs) {
      const endTime = now + durationMs;
      for (let timer = findNextTimer(endTime); timer; timer = findNextTimer(endTime)) {
        timers.delete(timer);
        now = timer.dueAt;
        timer.callback();
      }
      now = endTime;
    },
  };
}
