import type { BoardPage, BoardQuery, RidersApi } from '@ski/contract';
import {
  skipToken,
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { cloud, SERVER_QUERY } from '../app/cloud';
import { useAccount } from '../stores/account';

function useSignedInId(): string | undefined {
  return useAccount(({ account }) => (account?.state === 'signedIn' ? account.id : undefined));
}

/** Asks the server as the signed-in rider, and again after each sync. `key` names the call and its arguments. */
export function useServerQuery<T>(key: readonly unknown[], call: (api: RidersApi) => Promise<T>): UseQueryResult<T> {
  const accountId = useSignedInId();
  return useQuery({
    queryKey: [SERVER_QUERY, accountId, ...key],
    queryFn: accountId ? () => cloud.callAs(accountId, call) : skipToken,
  });
}

export type BoardResult = UseInfiniteQueryResult<InfiniteData<BoardPage>>;

/** A board, page by page. */
export function useBoard(query: BoardQuery): BoardResult {
  const accountId = useSignedInId();
  return useInfiniteQuery({
    queryKey: [SERVER_QUERY, accountId, 'board', query],
    queryFn: accountId
      ? ({ pageParam: cursor }) => cloud.callAs(accountId, (api) => api.getBoard({ ...query, cursor }))
      : skipToken,
    initialPageParam: query.cursor,
    getNextPageParam: (page) => page.nextCursor,
    // A board that comes back into view would otherwise fetch every page that was ever scrolled to.
    gcTime: 0,
  });
}
