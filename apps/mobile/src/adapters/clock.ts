export interface Clock {
  /** Milliseconds since the Unix epoch. The user can set the device's time to any value. */
  getTime: () => number;
  /** Returns the function that cancels the timer. */
  startTimer: (callback: () => void, delayMs: number) => () => void;
}
