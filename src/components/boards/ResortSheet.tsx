import type { ResortSummary } from '@ski/contract';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { listResorts } from '../../db/resorts';
import { useDbQuery } from '../../hooks/useDbQuery';
import { useFormats } from '../../hooks/useFormats';
import { useServerQuery } from '../../hooks/useServerQuery';
import { Sheet, Text, TextField, Touchable } from '../common';
import { ServerMessage, useObstacle } from './ServerMessage';

const TYPING_PAUSE_MS = 300;
const MAX_SEARCH_LENGTH = 100;

type Choose = (resort: ResortSummary | null) => void;

function ResortRow({ resort, onChoose }: { resort: ResortSummary | null; onChoose: Choose }): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  return (
    <Touchable style={styles.row} onPress={() => onChoose(resort)} testID="resort-choice">
      <Text variant="label">{resort?.name ?? t('boards.filters.allResorts')}</Text>
      {resort?.country ? (
        <Text variant="caption" tone="inkSoft">
          {formats.country(resort.country)}
        </Text>
      ) : null}
    </Touchable>
  );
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
  const [typed, setTyped] = useState('');
  const [text, setText] = useState('');
  useEffect(() => {
    const timer = setTimeout(() => setText(typed.trim()), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [typed]);
  return (
    <Sheet title={t('boards.filters.resort')} onClose={onClose}>
      <TextField
        label={t('boards.filters.search')}
        value={typed}
        onChangeText={setTyped}
        maxLength={MAX_SEARCH_LENGTH}
        inputMode="search"
        autoCorrect={false}
      />
      <View style={styles.results}>
        {text ? <FoundResorts text={text} onChoose={onChoose} /> : <KnownResorts onChoose={onChoose} />}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 56, justifyContent: 'center' },
  // Keeps the field from jumping as results come and go.
  results: { minHeight: 224 },
});
