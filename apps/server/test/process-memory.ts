// Reads /proc, so it works on Linux only.
import { readFileSync } from 'node:fs';

/** Returns 0 for a process that has ended. */
function readStatusMegabytes(pid: number | string, field: string) {
  try {
    const status = readFileSync(`/proc/${pid}/status`, 'utf8');
    return (Number(new RegExp(`${field}:\\s+(\\d+)`).exec(status)?.[1] ?? 0) * 1024) / 1e6;
  } catch {
    return 0;
  }
}

/** Includes the task processes, without the program code that they share with the server. */
export function getRssMegabytes(pid: number) {
  const childPids = readFileSync(`/proc/${pid}/task/${pid}/children`, 'utf8').match(/\d+/g) ?? [];
  const childSizes = childPids.map((childPid) => readStatusMegabytes(childPid, 'RssAnon'));
  return childSizes.reduce((sum, size) => sum + size, readStatusMegabytes(pid, 'VmRSS'));
}

/** The maximum since the start, of the server's own process. */
export const getPeakRssMegabytes = (pid: number) => readStatusMegabytes(pid, 'VmHWM');
