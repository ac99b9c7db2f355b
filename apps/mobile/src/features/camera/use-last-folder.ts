import { useDatabaseQuery } from '../../runtime/use-database-query';
import { useFirstValue } from '../../runtime/use-first-value';
import { findCaptureFolder, findLastFolder, type CaptureFolder } from './capture-folder';

/** Undefined while it loads. */
export function useLastFolder(): CaptureFolder | null | undefined {
  return useDatabaseQuery({ key: ['lastFolder'], topics: ['lastFolder', 'folders', 'projects'], query: findLastFolder })
    .data;
}

/** Keeps the folder once it is found, so that losing access in the middle of a recording or a text does not close the screen. */
export function useCaptureFolder(folderId: string): CaptureFolder | null | undefined {
  const { data: folder } = useDatabaseQuery({
    key: ['captureFolder', folderId],
    topics: ['folders', 'projects'],
    query: (reader) => findCaptureFolder(reader, folderId),
  });
  return useFirstValue(folder) ?? folder;
}
