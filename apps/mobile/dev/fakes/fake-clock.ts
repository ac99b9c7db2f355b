import type { Clock } from '../../src/adapters/clock';

export interface FakeClock extends Clock {
  /** Lets time pass at once, and fires the timers that become due. */
  advance: (durationMs: number) => void;
  /** Sets the device's time wrong without affecting timers. */
  shiftTime: (offsetMs: number) => void;
}

/** Runs in real time, and can jump. */
export function createFakeClock(): FakeClock {
  const advanceTimerFunctions = new Set<(durationMs: number) => void>();
  let totalOffsetMs = 0;

  return {
    getTime: () => Date.now() + totalOffsetMs,
    startTimer(callback, delayMs) {
      let dueTime = Date.now() + delayMs;
      let timeout = setTimeout(fireTimer, delayMs);

      function cancelTimer(): void {
        clearTimeout(timeout);
        advanceTimerFunctions.delete(advanceTimer);
      }
      function fireTimer(): void {
        cancelTimer();
        callback();
      }
      function advanceTimer(durationMs: number): void {
        dueTime -= durationMs;
        clearTimeout(timeout);
        if (dueTime <= Date.now()) fireTimer();
        else timeout = setTimeout(fireTimer, dueTime - Date.now());
      }

      advanceTimerFunctions.add(advanceTimer);
      return cancelTimer;
    },
    advance(durationMs) {
      totalOffsetMs += durationMs;
      [...advanceTimerFunctions].forEach((advanceTimer) => advanceTimer(durationMs));
    },
    shiftTime(offsetMs) {
      totalOffsetMs += offsetMs;
    },
  };
}
