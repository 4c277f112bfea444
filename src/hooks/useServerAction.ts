import type { RidersApi } from '@ski/contract';
import { cloud, refreshServerQueries } from '../app/cloud';
import { useAccount } from '../stores/account';
import { useAction } from './useAction';

/** An action that changes something on the server as the signed-in rider. What the server shows is then asked again. */
export function useServerAction<Input>(
  work: (api: RidersApi, input: Input) => Promise<void>,
): ReturnType<typeof useAction<Input>> {
  const accountId = useAccount(({ account }) => account?.id ?? '');
  return useAction((input: Input) => cloud.callAs(accountId, (api) => work(api, input)).then(refreshServerQueries));
}
