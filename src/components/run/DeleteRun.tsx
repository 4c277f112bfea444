import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { appDatabase } from '../../db/appDatabase';
import { deleteRun, type RunWithDetail } from '../../db/runs';
import { useRunName } from '../../hooks/useRunName';
import { DeleteButton } from '../corrections/DeleteButton';

export function DeleteRun({ run }: { run: RunWithDetail }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const name = useRunName()(run);
  return (
    <DeleteButton
      testID="run-delete"
      words={{
        action: t('run.actions.delete'),
        title: t('run.delete.title'),
        body: t('run.delete.body', { name }),
        keep: t('run.delete.keep'),
        done: t('run.delete.done'),
      }}
      sentRunCount={run.syncState === 'local' ? 0 : 1}
      erase={() => appDatabase.write((db) => deleteRun(db, run.id))}
      onDeleted={() => navigation.goBack()}
    />
  );
}
