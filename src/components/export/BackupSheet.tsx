import { useMutation } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { shareBackup } from '../../app/backup';
import { reportError } from '../../device/crashReports';
import { Cancelled } from '../../services/pacer';
import { Button, Failure, Sheet, Text } from '../common';
import { WorkProgress } from '../import/WorkProgress';

/** Closing it cancels a backup that is being written. */
export function BackupSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const [percent, setPercent] = useState(0);
  const [running] = useState(() => new AbortController());
  useEffect(() => () => running.abort(), [running]);
  const backup = useMutation({
    mutationFn: () =>
      shareBackup({ signal: running.signal, onProgress: (share) => setPercent(Math.floor(100 * share)) }),
    onSuccess: onClose,
    onError: (error) => error instanceof Cancelled || reportError(error),
  });
  return (
    <Sheet title={t('files.backup.title')} onClose={onClose} holdsInput={backup.isPending}>
      {backup.isPending ? (
        <>
          <WorkProgress percent={percent} label={t('files.backup.progress')} />
          <Button label={t('common.cancel')} kind="secondary" onPress={onClose} />
        </>
      ) : (
        <>
          <Text tone="inkSoft">{t('files.backup.body')}</Text>
          <Text variant="caption" tone="inkSoft">
            {t('files.backup.privacy')}
          </Text>
          <Failure message={backup.isError ? t('files.export.failed') : undefined} />
          <Button label={t('files.backup.action')} icon="share-outline" onPress={() => backup.mutate()} />
        </>
      )}
    </Sheet>
  );
}
