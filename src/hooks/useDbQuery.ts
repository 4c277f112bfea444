import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { appDatabase } from '../db/appDatabase';
import type { Db } from '../db/database';

/** Reads from SQLite, and again after every change. `key` names the query and its arguments. */
export function useDbQuery<T>(key: readonly unknown[], read: (db: Db) => Promise<T>): UseQueryResult<T> {
  return useQuery({ queryKey: ['db', ...key], queryFn: () => appDatabase.read(read), staleTime: Infinity });
}
