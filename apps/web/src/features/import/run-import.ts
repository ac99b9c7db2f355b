import { ApiError, type FileRefusal } from '@project-documentation/domain';
import { describeError } from '@project-documentation/translations';
import pLimit from 'p-limit';
import { showOwnChange } from '../../api/invalidation';
import { compareNames, language } from '../../i18n/language';
import { desktopText } from '../../i18n/texts';
import type { EntryImporter } from './entry-importers';
import type { ImportEntry } from './import-entries';
import { addPendingEntries, updateProgress } from './import-store';

const CONCURRENT_UPLOADS = 4;
const FILE_REFUSALS: string[] = ['file_empty', 'file_too_large', 'file_type_refused'] satisfies FileRefusal[];

const runLimited = pLimit(CONCURRENT_UPLOADS);
let controller = new AbortController();

const getEntryPath = ({ directoryNames, fileName = '' }: ImportEntry): string =>
  [...directoryNames, fileName].join('/');

function recordSkippedEntry(entry: ImportEntry, reason: string, isFailure: boolean): void {
  updateProgress(({ skippedEntries }) => skippedEntries.push({ path: getEntryPath(entry), reason, isFailure }));
}

function describeFailure(error: unknown): string {
  if (!(error instanceof DOMException)) return describeError(error, language);
  return desktopText.import.reasons[error.name === 'AbortError' ? 'cancelled' : 'unreadable'];
}

async function processEntry(
  entry: ImportEntry,
  importEntry: EntryImporter,
  signal: AbortSignal,
): Promise<{ canRetry: boolean }> {
  let reportedFraction = 0;
  const onProgress = (fraction: number): void => {
    updateProgress((progress) => (progress.partialCount += fraction - reportedFraction));
    reportedFraction = fraction;
  };
  try {
    signal.throwIfAborted();
    const outcome = await importEntry(entry, { signal, onProgress });
    if (outcome === 'imported') updateProgress((progress) => progress.importedCount++);
    else if (outcome !== 'directory') recordSkippedEntry(entry, desktopText.import.reasons[outcome], false);
    return { canRetry: false };
  } catch (error) {
    recordSkippedEntry(entry, describeFailure(error), true);
    return { canRetry: !(error instanceof ApiError && FILE_REFUSALS.includes(error.code)) };
  } finally {
    onProgress(0);
    updateProgress((progress) => progress.finishedCount++);
  }
}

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
  addPendingEntries(entries.length);

  const sortedEntries = entries.toSorted((first, second) => compareNames(getEntryPath(first), getEntryPath(second)));
  const requestConfirmation = (event: BeforeUnloadEvent): void => event.preventDefault();
  window.addEventListener('beforeunload', requestConfirmation, { signal });
  const results = await Promise.all(sortedEntries.map((entry) => runLimited(processEntry, entry, importEntry, signal)));
  window.removeEventListener('beforeunload', requestConfirmation);

  const retryableEntries = sortedEntries.filter((_entry, index) => results[index]?.canRetry);
  if (retryableEntries.length > 0)
    updateProgress(({ retryActions }) => retryActions.push(() => runImport(retryableEntries, createImporter)));
  await showOwnChange('folders');
}
