import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { runEditor } from '../../app/recorder';
import { Button, Loaded, Screen, Section, StateMessage, Text } from '../../components/common';
import { TrimEditor } from '../../components/corrections/TrimEditor';
import { useCorrection } from '../../components/corrections/useCorrection';
import { listPartSpans } from '../../db/recordings';
import { getRunWithDetail, type RunWithDetail } from '../../db/runs';
import { useDbQuery } from '../../hooks/useDbQuery';
import { useRunName } from '../../hooks/useRunName';
import { canDismiss } from '../../recorder/rederive/runEditor';
import type { ScreenProps } from '../../app/routes';

export function CorrectRunScreen({ route, navigation }: ScreenProps<'CorrectRun'>): ReactElement {
  const { runId } = route.params;
  const { t } = useTranslation();
  const runName = useRunName();
  const query = useDbQuery(['correctRun', runId], async (db) => {
    const run = await getRunWithDetail(db, runId);
    return run && { ...run, hasRecording: (await listPartSpans(db, run.sessionId, run)).length > 0 };
  });
  const untrimming = useCorrection(() => runEditor.trim(runId, null), t('corrections.trim.undone'));
  const dismissing = useCorrection(async () => {
    await runEditor.dismiss(runId);
    // Past the run's own screen, which has nothing left to show.
    navigation.pop(2);
  }, t('corrections.run.dismissed'));

  function content(run: (RunWithDetail & { hasRecording: boolean }) | null): ReactElement {
    if (!run) return <StateMessage icon="snow-outline" title={t('corrections.run.gone')} />;
    const isDismissible = canDismiss(run, run.hasRecording);
    return (
      <>
        <Section title={t('corrections.trim.title')}>
          {run.hasRecording ? (
            <TrimEditor key={`${run.startedAt} ${run.endedAt}`} run={run} />
          ) : (
            <Text tone="inkSoft">{t('corrections.trim.noRecording')}</Text>
          )}
          {run.hasRecording && run.trim && (
            <Button kind="secondary" label={t('corrections.trim.undo')} {...untrimming} />
          )}
        </Section>
        {isDismissible && (
          <Button kind="secondary" icon="close-circle-outline" label={t('corrections.run.dismiss')} {...dismissing} />
        )}
        <Text variant="caption" tone="inkSoft">
          {t(isDismissible ? 'corrections.run.dismissHint' : 'corrections.run.countedElsewhere')}
        </Text>
      </>
    );
  }

  return (
    <Screen title={t('corrections.run.title')} subtitle={query.data ? runName(query.data) : undefined}>
      <Loaded query={query}>{content}</Loaded>
    </Screen>
  );
}
