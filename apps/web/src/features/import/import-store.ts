import { describeError } from '@project-documentation/translations';
import pLimit from 'p-limit';
import { create } from 'zustand';
import { invalidateQueries } from '../../api/invalidation';
import { language } from '../../i18n/language';
import { desktopText } from '../../i18n/texts';
import type { EntryImporter } from './entry-importers';
import type { ImportEntry } from './import-entries';

const CONCURRENT_UPLOADS = 4;

interface SkippedEntry {
  path: string;
  reason: string;
  isFailure: boolean;
}

interface ImportState {
  totalCount: number;
  finishedCount: number;
  importedCount: number;
  /** The sum of the fractions that the running uploads have sent. */
  partialCount: number;
  skippedEntries: SkippedEntry[];
  /** Each one imports the failed entries of one batch again. */
  retryActions: (() => Promise<void>)[];
}

const EMPTY_STATE: ImportState = {
  totalCount: 0,
  finishedCount: 0,
  importedCount: 0,
  partialCount: 0,
  skippedEntries: [],
  retryActions: [],
};

export const useImportStore = create<ImportState>(() => EMPTY_STATE);
const runLimited = pLimit(CONCURRENT_UPLOADS);
let controller = new AbortController();

const getEntryPath = ({ directoryNames, fileName = '' }: ImportEntry): string =>
  [...directoryNames, fileName].join('/');

function recordSkippedEntry(entry: ImportEntry, reason: string, isFailure: boolean): void {
  useImportStore.setState(({ skippedEntries }) => ({
    skippedEntries: [...skippedEntries, { path: getEntryPath(entry), reason, isFailure }],
  }));
}

function describeFailure(error: unknown): string {
  if (!(error instanceof DOMException)) return describeError(error, language);
  return desktopText.import.reasons[error.name === 'AbortError' ? 'cancelled' : 'unreadable'];
}

/** Returns false when the entry failed. */
async function processEntry(entry: ImportEntry, importEntry: EntryImporter, signal: AbortSignal): Promise<boolean> {
  let reportedFraction = 0;
  const onProgress = (fraction: number): void => {
    useImportStore.setState(({ partialCount }) => ({ partialCount: partialCount + fraction - reportedFraction }));
    reportedFraction = fraction;
  };
  try {
    signal.throwIfAborted();
    const outcome = await importEntry(entry, { signal, onProgress });
    if (outcome === 'imported') useImportStore.setState(({ importedCount }) => ({ importedCount: importedCount + 1 }));
    else if (outcome !== 'directory') recordSkippedEntry(entry, desktopText.import.reasons[outcome], false);
    return true;
  } catch (error) {
    recordSkippedEntry(entry, describeFailure(error), true);
    return false;
  } finally {
    onProgress(0);
    useImportStore.setState(({ finishedCount }) => ({ finishedCount: finishedCount + 1 }));
  }
}

export const isImportRunning = ({ finishedCount, totalCount }: ImportState): boolean => finishedCount < totalCount;
export const dismissImport = (): void => useImportStore.setState(EMPTY_STATE);

export function cancelImport(): void {
  controller.abort();
  controller = new AbortController();
}

/** Adds entries to the running import, or starts a new one. They go in the order of their paths. */
export async function runImport(
  entries: ImportEntry[],
  createImporter: (signal: AbortSignal) => Promise<EntryImporter>,
): Promise<void> {
  const { signal } = controller;
  const importEntry = await createImporter(signal);
  if (!isImportRunning(useImportStore.getState())) dismissImport();
  useImportStore.setState(({ totalCount }) => ({ totalCount: totalCount + entries.length }));

  const collator = new Intl.Collator(language, { numeric: true });
  const sortedEntries = entries.toSorted((first, second) =>
    collator.compare(getEntryPath(first), getEntryPath(second)),
  );
  const results = await Promise.all(sortedEntries.map((entry) => runLimited(processEntry, entry, importEntry, signal)));
  const failedEntries = sortedEntries.filter((_entry, index) => !results[index]);
  if (failedEntries.length > 0)
    useImportStore.setState(({ retryActions }) => ({
      retryActions: [...retryActions, () => runImport(failedEntries, createImporter)],
    }));
  await invalidateQueries('structure');
}
