import { StackActions, useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { appDatabase } from '../../db/appDatabase';
import { deleteDay } from '../../db/dayEdits';
import { useAction } from '../../hooks/useAction';
import { useFormats } from '../../hooks/useFormats';
import type { WholeDay } from '../../hooks/useWholeDay';
import { showToast } from '../../stores/toasts';
import { DeletionNotice } from '../account/DeletionNotice';
import { Button, Failure, Sheet, Text } from '../common';

/** The delete button and its confirmation. Deleting leaves the day's screens. */
export function DeleteDay({ day: { dayKey, runs } }: { day: WholeDay }): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const navigation = useNavigation();
  const [isAsking, setIsAsking] = useState(false);
  const deletion = useAction(async () => {
    await appDatabase.write((db) => deleteDay(db, dayKey));
    setIsAsking(false);
    showToast(t('corrections.deleteDay.done'));
    navigation.dispatch(StackActions.popToTop());
  });
  const sentCount = runs.filter(({ syncState }) => syncState !== 'local').length;
  const label = t('corrections.deleteDay.action');
  return (
    <>
      <Button kind="danger" icon="trash-outline" label={label} onPress={() => setIsAsking(true)} />
      {isAsking && (
        <Sheet
          title={t('corrections.deleteDay.title', { day: formats.day(dayKey) })}
          onClose={() => setIsAsking(false)}
        >
          <Text>{t('corrections.deleteDay.body')}</Text>
          {sentCount > 0 && <DeletionNotice runCount={sentCount} />}
          <Failure message={deletion.failure} />
          <Button
            testID="confirm-delete"
            kind="danger"
            label={label}
            isBusy={deletion.isBusy}
            onPress={() => deletion.run()}
          />
          <Button kind="secondary" label={t('corrections.deleteDay.keep')} onPress={() => setIsAsking(false)} />
        </Sheet>
      )}
    </>
  );
}
