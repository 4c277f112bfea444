import type { ResortSummary } from '@ski/contract';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormats } from '../../hooks/useFormats';
import { Text, TextField, Touchable } from '../common';

const TYPING_PAUSE_MS = 300;
const MAX_SEARCH_LENGTH = 100;

/** Reports the text to search for, once the rider pauses. */
export function ResortSearchField({ onSearch }: { onSearch: (text: string) => void }): ReactElement {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  useEffect(() => {
    const timer = setTimeout(() => onSearch(typed.trim()), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [typed, onSearch]);
  return (
    <TextField
      label={t('boards.filters.search')}
      value={typed}
      onChangeText={setTyped}
      maxLength={MAX_SEARCH_LENGTH}
      inputMode="search"
      autoCorrect={false}
    />
  );
}

interface ResortChoiceProps extends Pick<ResortSummary, 'name' | 'country'> {
  onPress: () => void;
}

export function ResortChoice({ name, country, onPress }: ResortChoiceProps): ReactElement {
  const formats = useFormats();
  return (
    <Touchable style={styles.row} onPress={onPress} testID="resort-choice">
      <Text variant="label">{name}</Text>
      {country ? (
        <Text variant="caption" tone="inkSoft">
          {formats.country(country)}
        </Text>
      ) : null}
    </Touchable>
  );
}

const styles = StyleSheet.create({ row: { minHeight: 56, justifyContent: 'center' } });
