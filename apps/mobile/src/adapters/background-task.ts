export interface BackgroundTaskStatus {
  title: string;
  description: string;
  /** From 0 to 1. */
  progress: number;
}

/** Keeps JavaScript running after the app leaves the foreground. */
export interface BackgroundTask {
  /** Whether the user sees the status, as a notification. */
  isVisible: boolean;
  /** onExpire is called when the system is about to suspend the app although the task has not ended. */
  start: (status: BackgroundTaskStatus, onExpire: () => void) => Promise<void>;
  update: (status: BackgroundTaskStatus) => Promise<void>;
  stop: () => Promise<void>;
}
