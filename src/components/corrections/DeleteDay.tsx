import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { appDatabase } from '../../db/appDatabase';
import { deleteDay } from '../../db/dayEdits';
import { useFormats } from '../../hooks/useFormats';
import type { WholeDay } from '../../hooks/useWholeDay';
import { DeleteButton } from './DeleteButton';

export function DeleteDay({ day: { dayKey, runs } }: { day: WholeDay }): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const navigation = useNavigation();
  return (
    <DeleteButton
      words={{
        action: t('corrections.deleteDay.action'),
        title: t('corrections.deleteDay.title', { day: formats.day(dayKey) }),
        body: t('corrections.deleteDay.body'),
        keep: t('corrections.deleteDay.keep'),
        done: t('corrections.deleteDay.done'),
      }}
      sentRunCount={runs.filter(({ syncState }) => syncState !== 'local').length}
      erase={() => appDatabase.write((db) => deleteDay(db, dayKey))}
      onDeleted={() => navigation.dispatch(StackActions.popToTop())}
    />
  );
}
