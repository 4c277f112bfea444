import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { NewerDatabaseError } from '../../db/migrate';
import { SPACE, usePalette } from '../../theme';
import { Button } from './Button';
import { Skeleton } from './Skeleton';
import { StateMessage } from './StateMessage';

export function Spinner(): ReactElement {
  const { t } = useTranslation();
  return <ActivityIndicator style={styles.spinner} color={usePalette().inkSoft} aria-label={t('common.loading')} />;
}

interface LoadedProps<T> {
  query: UseQueryResult<T>;
  children: (data: T) => ReactNode;
}

/** Shows the result of a database query, or that it is loading or has failed. */
export function Loaded<T>({ query, children }: LoadedProps<T>): ReactNode {
  const { t } = useTranslation();
  if (query.isSuccess) return children(query.data);
  if (query.isPending) return <Skeleton />;
  if (query.error instanceof NewerDatabaseError) {
    return (
      <StateMessage
        icon="cloud-download-outline"
        title={t('common.newerDatabase.title')}
        body={t('common.newerDatabase.body')}
      />
    );
  }
  return (
    <StateMessage icon="alert-circle-outline" title={t('common.loadFailed.title')} body={t('common.loadFailed.body')}>
      <Button label={t('common.retry')} kind="secondary" onPress={() => void query.refetch()} />
    </StateMessage>
  );
}

const styles = StyleSheet.create({ spinner: { flexGrow: 1, padding: SPACE.xxxl } });
