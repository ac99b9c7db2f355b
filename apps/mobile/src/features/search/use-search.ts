import { routes } from '@project-documentation/domain';
import { useEffect, useState } from 'react';
import { useServerPages } from '../../api/use-server-query';
import { useIsOffline } from '../../runtime/hooks';
import { useDatabaseQuery } from '../../runtime/use-database-query';
import { useRowLimit } from '../../ui';
import { mergeSearchHits, searchDevice, type SearchHit } from './search-queries';

const PAGE_SIZE = 50;
const SERVER_DEBOUNCE_MS = 300;

interface Search {
  /** `data` is undefined while nothing has been found and an answer is still expected. */
  query: { data: SearchHit[] | undefined; error: unknown; refetch: () => unknown };
  isServerUnavailable: boolean;
  loadMore: () => void;
}

/** Searches the device on every key, and the server once the user pauses. */
export function useSearch(text: string, projectId: string | undefined): Search {
  const isOffline = useIsOffline();
  const rowLimit = useRowLimit(PAGE_SIZE);
  const [debouncedText, setDebouncedText] = useState('');
  useEffect(() => {
    const timeout = setTimeout(() => setDebouncedText(text), SERVER_DEBOUNCE_MS);
    return () => clearTimeout(timeout);
  }, [text]);

  const deviceQuery = useDatabaseQuery({
    key: ['search', text, projectId, rowLimit.limit],
    topics: ['memos'],
    query: (reader) => searchDevice(reader, text, projectId, rowLimit.limit),
    keepsPreviousData: true,
  });
  const server = useServerPages({
    key: ['search', text, projectId],
    fetchPage: (client, cursor) => client.request(routes.searchMemos, { query: { query: text, projectId, cursor } }),
    enabled: text === debouncedText && !isOffline,
  });

  const deviceHits = deviceQuery.data ?? [];
  const hasMoreOnDevice = deviceHits.length >= rowLimit.limit;
  const hits = hasMoreOnDevice ? deviceHits : mergeSearchHits(deviceHits, server.query.data ?? []);
  const isWaiting = deviceQuery.data === undefined || (server.query.isPending && !isOffline);
  return {
    query: { ...deviceQuery, data: hits.length === 0 && isWaiting ? undefined : hits },
    isServerUnavailable: isOffline || server.query.isError,
    loadMore: () => (hasMoreOnDevice ? rowLimit.loadMore(deviceHits.length) : server.loadMore()),
  };
}
