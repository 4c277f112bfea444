import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Screen, StateMessage, Text } from '../../components/common';
import { PocketIntro } from '../../components/pocketTest/PocketIntro';
import { PocketResult } from '../../components/pocketTest/PocketResult';
import { useFormats } from '../../hooks/useFormats';
import { usePocketTest } from '../../hooks/usePocketTest';

export function PocketTestScreen(): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const { stage, start, reset } = usePocketTest();
  const cancel = <Button kind="secondary" label={t('pocketTest.cancel')} onPress={reset} />;
  return (
    <Screen title={t('pocketTest.title')}>
      {!stage && <PocketIntro onStart={start} />}
      {stage?.name === 'awaitingLock' && (
        <StateMessage
          icon="lock-closed"
          title={t('pocketTest.awaitingLock.title')}
          body={t('pocketTest.awaitingLock.body')}
        >
          {cancel}
        </StateMessage>
      )}
      {stage?.name === 'walking' && (
        <StateMessage icon="walk" title={t(stage.cue ? `pocketTest.cue.${stage.cue}.title` : 'pocketTest.walking')}>
          <Text variant="hero">{formats.elapsed(stage.leftMs)}</Text>
          {cancel}
        </StateMessage>
      )}
      {stage?.name === 'done' && <PocketResult report={stage.report} onAgain={reset} />}
    </Screen>
  );
}
