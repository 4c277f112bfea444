import type { ResortSummary } from '@ski/contract';
import { useQuery } from '@tanstack/react-query';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { anonymousApi, resortKeeper } from '../../app/resorts';
import { useAction } from '../../hooks/useAction';
import { isApiError } from '../../services/ridersApiError';
import { showToast } from '../../stores/toasts';
import { Button, Failure, Sheet, Spinner, Text } from '../common';
import { ResortChoice, ResortSearchField } from './ResortSearch';

function FoundResorts({ text, onChoose }: { text: string; onChoose: (resort: ResortSummary) => void }): ReactNode {
  const { t } = useTranslation();
  const query = useQuery({ queryKey: ['resortSearch', text], queryFn: () => anonymousApi.searchResorts(text) });
  if (query.isPending) return <Spinner />;
  if (query.isError) {
    return (
      <>
        <Text tone="inkSoft">{t('account.failure.unreachable')}</Text>
        <Button kind="bare" label={t('common.retry')} onPress={() => void query.refetch()} />
      </>
    );
  }
  if (query.data.length === 0) return <Text tone="inkSoft">{t('boards.filters.noResort', { text })}</Text>;
  return query.data.map((resort) => <ResortChoice key={resort.id} {...resort} onPress={() => onChoose(resort)} />);
}

/** Finds a resort by name and stores it. It needs no account. */
export function AddResortSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const [isDamaged, setIsDamaged] = useState(false);
  const fetching = useAction(async (resort: ResortSummary) => {
    const hasMap = await resortKeeper.fetchResort(resort).catch((error: unknown) => {
      setIsDamaged(isApiError(error, 'unexpectedAnswer'));
      throw error;
    });
    showToast(t(hasMap ? 'mountain.stored.added' : 'mountain.stored.addedWithoutMap'));
    onClose();
  });
  return (
    <Sheet title={t('mountain.stored.add')} onClose={onClose}>
      <ResortSearchField onSearch={setText} />
      <Failure message={fetching.failure && (isDamaged ? t('mountain.stored.damaged') : fetching.failure)} />
      <View style={styles.results}>
        {fetching.isBusy ? <Spinner /> : text !== '' && <FoundResorts text={text} onChoose={fetching.run} />}
      </View>
    </Sheet>
  );
}

// Keeps the field from jumping as results come and go.
const styles = StyleSheet.create({ results: { minHeight: 224 } });
