import { explainRun } from '@ski/engine';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Screen, StateMessage } from '../../components/common';
import { ComparedFigures } from '../../components/run/ComparedFigures';
import { ComparedScores } from '../../components/run/ComparedScores';
import { Note } from '../../components/run/RunNotes';
import { RunPicker } from '../../components/run/RunPicker';
import { RunPlaceholder } from '../../components/run/RunPlaceholder';
import { getRunPair, type RunPair } from '../../db/runComparisons';
import type { RunWithDetail } from '../../db/runs';
import { useDbQuery } from '../../hooks/useDbQuery';
import type { ScreenProps } from '../../app/routes';

type ComparisonProps = RunPair & { other: RunWithDetail; onChange: () => void };

function Comparison({ run, other, otherIs, isSameSlope, onChange }: ComparisonProps): ReactElement {
  const { t } = useTranslation();
  const [best, otherBest] = useMemo(() => [explainRun(run).window, explainRun(other).window], [run, other]);
  const pair = {
    first: { run, best, role: t('run.thisRun') },
    second: { run: other, best: otherBest, role: t(`run.${otherIs}`) },
  };
  return (
    <>
      <ComparedScores {...pair} />
      {!isSameSlope && <Note text={t('run.compare.otherSlope')} />}
      <Button kind="secondary" icon="swap-horizontal" label={t('run.compare.change')} onPress={onChange} />
      <ComparedFigures {...pair} />
    </>
  );
}

export function CompareRunsScreen({ navigation, route }: ScreenProps<'CompareRuns'>): ReactElement {
  const { t } = useTranslation();
  const { runId, otherRunId } = route.params;
  const [isPicking, setIsPicking] = useState(false);
  const query = useDbQuery(['runPair', runId, otherRunId], (db) => getRunPair(db, runId, otherRunId));
  const pair = query.data;
  if (!pair) return <RunPlaceholder title={t('run.compare.title')} query={query} />;

  function pick(pickedId: string): void {
    setIsPicking(false);
    navigation.setParams({ otherRunId: pickedId });
  }

  return (
    <Screen title={t('run.compare.title')}>
      {pair.other ? (
        <Comparison {...pair} other={pair.other} onChange={() => setIsPicking(true)} />
      ) : (
        <StateMessage
          icon="git-compare-outline"
          title={t('run.compare.none.title')}
          body={t('run.compare.none.body')}
        />
      )}
      {isPicking && (
        <RunPicker runId={runId} hasTwins={pair.hasTwins} onPick={pick} onClose={() => setIsPicking(false)} />
      )}
    </Screen>
  );
}
