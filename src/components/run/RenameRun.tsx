import { zodResolver } from '@hookform/resolvers/zod';
import { runNameSchema } from '@ski/contract';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { appDatabase } from '../../db/appDatabase';
import { renameRun, type RunWithDetail } from '../../db/runs';
import { useAction } from '../../hooks/useAction';
import { useRunName } from '../../hooks/useRunName';
import { Button, FormField, IconButton, Sheet } from '../common';

const formSchema = z.object({ name: runNameSchema });

function RenameSheet({ run, onClose }: { run: RunWithDetail; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const defaultName = useRunName()({ ...run, name: null });
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { name: run.name ?? '' },
  });
  const rename = useAction((name: string) => appDatabase.write((db) => renameRun(db, run.id, name)).then(onClose));
  const save = handleSubmit(({ name }) => rename.run(name));
  return (
    <Sheet title={t('run.actions.rename')} onClose={onClose} holdsInput={formState.isDirty}>
      <FormField
        control={control}
        name="name"
        label={t('run.rename.label')}
        hint={t('run.rename.hint', { name: defaultName })}
        error={rename.failure}
        placeholder={defaultName}
        autoFocus
        returnKeyType="done"
        onSubmitEditing={save}
      />
      <Button label={t('common.save')} isBusy={rename.isBusy} onPress={save} />
    </Sheet>
  );
}

/** A header button, and the sheet that it opens. */
export function RenameRun({ run }: { run: RunWithDetail }): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton icon="create-outline" label={t('run.actions.rename')} onPress={() => setIsOpen(true)} />
      {isOpen && <RenameSheet run={run} onClose={() => setIsOpen(false)} />}
    </>
  );
}
