import { useState } from 'react';

/** The LIMIT of a local query that grows as its list scrolls. */
export function useRowLimit(pageSize: number): { limit: number; loadMore: (loadedCount: number | undefined) => void } {
  const [limit, setLimit] = useState(pageSize);
  return {
    limit,
    loadMore: (loadedCount = 0) => {
      if (loadedCount >= limit) setLimit(limit * 2);
    },
  };
}
