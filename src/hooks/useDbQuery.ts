import { QueryClient, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { appDatabase } from '../db/appDatabase';
import type { Db } from '../db/database';

// By default, queries and mutations would wait for a connection in silence.
export const queryClient = new QueryClient({
  defaultOptions: { queries: { networkMode: 'always', retry: false }, mutations: { networkMode: 'always' } },
});

appDatabase.onChange(() => void queryClient.invalidateQueries({ queryKey: ['db'] }));

/** Reads from SQLite, and again after every change. `key` names the query and its arguments. */
export function useDbQuery<T>(key: readonly unknown[], read: (db: Db) => Promise<T>): UseQueryResult<T> {
  return useQuery({ queryKey: ['db', ...key], queryFn: () => appDatabase.read(read), staleTime: Infinity });
}
