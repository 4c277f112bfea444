import { QueryClient } from '@tanstack/react-query';
import { appDatabase } from '../db/appDatabase';

// By default, queries and mutations would wait for a connection in silence.
export const queryClient = new QueryClient({
  defaultOptions: { queries: { networkMode: 'always', retry: false }, mutations: { networkMode: 'always' } },
});

appDatabase.onChange(() => void queryClient.invalidateQueries({ queryKey: ['db'] }));
