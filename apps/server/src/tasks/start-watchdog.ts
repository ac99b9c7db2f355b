import { Worker } from 'node:worker_threads';

const CHECK_INTERVAL_MS = 50;

/**
 * Kills this process when it exceeds maxRssBytes or outlives its parent. V8's heap limit covers neither buffers nor
 * native code, and a task can block the main thread, so the check has a thread of its own.
 */
export function startWatchdog(maxRssBytes: number): void {
  const script = `setInterval(() => {
    if (process.memoryUsage.rss() > ${maxRssBytes} || process.ppid !== ${process.ppid}) process.kill(process.pid, 'SIGKILL');
  }, ${CHECK_INTERVAL_MS})`;
  new Worker(script, { eval: true }).unref();
}
