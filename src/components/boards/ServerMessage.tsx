import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { refreshServerQueries } from '../../app/cloud';
import { useAccount } from '../../stores/account';
import { refreshNetwork, useNetwork } from '../../stores/network';
import { Button, Skeleton, StateMessage } from '../common';

export type Obstacle = 'offline' | 'signedOut' | 'failed' | 'loading';

/** What keeps a query's answer from being shown, if anything. An old answer is not passed off as today's. */
export function useObstacle({ isPending, hasFailed }: { isPending: boolean; hasFailed: boolean }): Obstacle | null {
  const account = useAccount((state) => state.account);
  const isOnline = useNetwork((network) => network.isOnline);
  if (!isOnline) return 'offline';
  if (account !== undefined && account?.state !== 'signedIn') return 'signedOut';
  if (hasFailed) return 'failed';
  return isPending ? 'loading' : null;
}

/** Stands in for what the server could not be asked for, with the way on. */
export function ServerMessage({ obstacle }: { obstacle: Obstacle }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (obstacle === 'loading') return <Skeleton />;
  const needsAccount = obstacle === 'signedOut';
  return (
    <StateMessage
      icon={needsAccount ? 'trophy-outline' : 'cloud-offline-outline'}
      title={t(`boards.obstacle.${obstacle}.title`)}
      body={t(`boards.obstacle.${obstacle}.body`)}
    >
      {needsAccount ? (
        <Button label={t('account.signIn.action')} onPress={() => navigation.navigate('SignIn')} />
      ) : (
        <Button
          label={t('common.retry')}
          kind="secondary"
          onPress={() => void refreshNetwork().then(refreshServerQueries)}
        />
      )}
    </StateMessage>
  );
}
