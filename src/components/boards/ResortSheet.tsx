import type { ResortSummary } from '@ski/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { listResorts } from '../../db/resorts';
import { useDbQuery } from '../../hooks/useDbQuery';
import { useServerQuery } from '../../hooks/useServerQuery';
import { Sheet, Text } from '../common';
import { ResortChoice, ResortSearchField } from '../resorts/ResortSearch';
import { ServerMessage, useObstacle } from './ServerMessage';

type Choose = (resort: ResortSummary | null) => void;

function ResortRow({ resort, onChoose }: { resort: ResortSummary | null; onChoose: Choose }): ReactElement {
  const { t } = useTranslation();
  const shown = resort ?? { name: t('boards.filters.allResorts'), country: null };
  return <ResortChoice {...shown} onPress={() => onChoose(resort)} />;
}

function KnownResorts({ onChoose }: { onChoose: Choose }): ReactElement[] {
  const known = useDbQuery(['resorts'], listResorts).data ?? [];
  return [null, ...known].map((resort) => <ResortRow key={resort?.id ?? ''} resort={resort} onChoose={onChoose} />);
}

function FoundResorts({ text, onChoose }: { text: string; onChoose: Choose }): ReactElement | ReactElement[] {
  const { t } = useTranslation();
  const { data = [], isPending, isError } = useServerQuery(['resorts', text], (api) => api.searchResorts(text));
  const obstacle = useObstacle({ isPending, hasFailed: isError });
  if (obstacle) return <ServerMessage obstacle={obstacle} />;
  if (data.length === 0) return <Text tone="inkSoft">{t('boards.filters.noResort', { text })}</Text>;
  return data.map((resort) => <ResortRow key={resort.id} resort={resort} onChoose={onChoose} />);
}

/** Offers the resorts that the phone knows, and searches the server's. */
export function ResortSheet({ onChoose, onClose }: { onChoose: Choose; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  return (
    <Sheet title={t('boards.filters.resort')} onClose={onClose}>
      <ResortSearchField onSearch={setText} />
      <View style={styles.results}>
        {text ? <FoundResorts text={text} onChoose={onChoose} /> : <KnownResorts onChoose={onChoose} />}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  // Keeps the field from jumping as results come and go.
  results: { minHeight: 224 },
});
