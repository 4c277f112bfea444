import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

/** Holds the last result while the next one loads, so that a selector stays in place as it is used. */
export function useLastLoaded<T>(query: UseQueryResult<T>): UseQueryResult<T> {
  const [last, setLast] = useState(query);
  if (query.isSuccess && query.data !== last.data) setLast(query);
  return query.isPending ? last : query;
}
