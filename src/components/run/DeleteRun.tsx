import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { appDatabase } from '../../db/appDatabase';
import { deleteRun, type RunWithDetail } from '../../db/runs';
import { useAction } from '../../hooks/useAction';
import { useRunName } from '../../hooks/useRunName';
import { showToast } from '../../stores/toasts';
import { DeletionNotice } from '../account/DeletionNotice';
import { Button, Failure, Sheet, Text } from '../common';

/** The delete button and its confirmation. Deleting leaves the screen. */
export function DeleteRun({ run }: { run: RunWithDetail }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const name = useRunName()(run);
  const [isAsking, setIsAsking] = useState(false);
  const deletion = useAction(async () => {
    await appDatabase.write((db) => deleteRun(db, run.id));
    setIsAsking(false);
    showToast(t('run.delete.done'));
    navigation.goBack();
  });
  return (
    <>
      <Button
        testID="run-delete"
        kind="danger"
        icon="trash-outline"
        label={t('run.actions.delete')}
        onPress={() => setIsAsking(true)}
      />
      {isAsking && (
        <Sheet title={t('run.delete.title')} onClose={() => setIsAsking(false)}>
          <Text>{t('run.delete.body', { name })}</Text>
          {run.syncState !== 'local' && <DeletionNotice runCount={1} />}
          <Failure message={deletion.failure} />
          <Button
            testID="confirm-delete"
            kind="danger"
            label={t('run.actions.delete')}
            isBusy={deletion.isBusy}
            onPress={() => deletion.run()}
          />
          <Button kind="secondary" label={t('run.delete.keep')} onPress={() => setIsAsking(false)} />
        </Sheet>
      )}
    </>
  );
}
