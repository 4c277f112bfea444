import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { appDatabase } from '../../db/appDatabase';
import { countBoundaries, forgetResorts } from '../../db/resorts';
import { useAction } from '../../hooks/useAction';
import { useDbQuery } from '../../hooks/useDbQuery';
import { Button, Failure, Sheet, Text } from '../common';

/** What else the phone keeps of resorts, and the way to remove it all. */
export function ForgetResorts({ hasMaps }: { hasMaps: boolean }): ReactElement | null {
  const { t } = useTranslation();
  const [isAsking, setIsAsking] = useState(false);
  const boundaryCount = useDbQuery(['boundaryCount'], countBoundaries).data ?? 0;
  const forgetting = useAction(() => appDatabase.write(forgetResorts).then(() => setIsAsking(false)));
  if (boundaryCount === 0 && !hasMaps) return null;
  return (
    <>
      <Text variant="caption" tone="inkSoft">
        {t('mountain.stored.boundaries', { count: boundaryCount })}
      </Text>
      <Button kind="bare" label={t('mountain.stored.removeAll')} onPress={() => setIsAsking(true)} />
      {isAsking && (
        <Sheet title={t('mountain.stored.removeAllTitle')} onClose={() => setIsAsking(false)}>
          <Text>{t('mountain.stored.removeAllBody')}</Text>
          <Failure message={forgetting.failure} />
          <Button
            kind="danger"
            label={t('mountain.stored.removeAll')}
            isBusy={forgetting.isBusy}
            onPress={() => forgetting.run()}
          />
        </Sheet>
      )}
    </>
  );
}
