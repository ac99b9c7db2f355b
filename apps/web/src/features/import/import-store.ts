import { create } from 'zustand';

/** Rendering after every file would make an import slower the more files it has skipped. */
const PUBLISH_DELAY_MS = 100;

interface SkippedEntry {
  path: string;
  reason: string;
  isFailure: boolean;
}

interface ImportProgress {
  totalCount: number;
  finishedCount: number;
  importedCount: number;
  /** The sum of the fractions that the running uploads have sent. */
  partialCount: number;
  skippedEntries: SkippedEntry[];
  /** Each one imports the failed entries of one batch again. */
  retryActions: (() => Promise<void>)[];
}

function createEmptyProgress(): ImportProgress {
  return { totalCount: 0, finishedCount: 0, importedCount: 0, partialCount: 0, skippedEntries: [], retryActions: [] };
}

let progress = createEmptyProgress();
let publishTimer: ReturnType<typeof setTimeout> | undefined;

export const useImportStore = create(createEmptyProgress);

function publishProgress(): void {
  clearTimeout(publishTimer);
  publishTimer = undefined;
  useImportStore.setState(progress);
}

export const isImportRunning = ({ finishedCount, totalCount }: ImportProgress): boolean => finishedCount < totalCount;

/** Adds to the running import, or replaces the summary of a finished one. */
export function addPendingEntries(entryCount: number): void {
  if (!isImportRunning(progress)) progress = createEmptyProgress();
  progress.totalCount += entryCount;
  publishProgress();
}

export function updateProgress(applyUpdate: (progress: ImportProgress) => unknown): void {
  applyUpdate(progress);
  publishTimer ??= setTimeout(publishProgress, PUBLISH_DELAY_MS);
}

export function dismissImport(): void {
  progress = createEmptyProgress();
  publishProgress();
}
