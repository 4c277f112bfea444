import { explainRun } from '@ski/engine';
import { useMemo, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { LayoutRectangle } from 'react-native';
import { IconButton, Screen } from '../../components/common';
import { CoachCard } from '../../components/run/CoachCard';
import { GRankHero } from '../../components/run/GRankHero';
import { MoreAnalysis } from '../../components/run/MoreAnalysis';
import { NoGRankCard } from '../../components/run/NoGRankCard';
import { RenameRun } from '../../components/run/RenameRun';
import { RouteSection } from '../../components/run/RouteSection';
import { RunActions } from '../../components/run/RunActions';
import { RunNotes } from '../../components/run/RunNotes';
import { RunPlaceholder } from '../../components/run/RunPlaceholder';
import { SlopeLine } from '../../components/run/SlopeLine';
import { TurnPanel } from '../../components/run/TurnPanel';
import { TurnsCard } from '../../components/run/TurnsCard';
import { createTurnSelection } from '../../components/run/turnSelection';
import { UnmeasuredHero } from '../../components/run/UnmeasuredHero';
import { WhyCard } from '../../components/run/WhyCard';
import { hasMotion } from '../../db/days';
import { getRunReport, type RunReport } from '../../db/runComparisons';
import { useDbQuery } from '../../hooks/useDbQuery';
import { useFormats } from '../../hooks/useFormats';
import { useRunName } from '../../hooks/useRunName';
import type { ScreenProps } from '../../app/routes';
import { useChartTextScale } from '../../theme';

type RunDetailProps = RunReport & { onShare: () => void };

function RunDetail({ run, deltas, rival, onShare }: RunDetailProps): ReactElement {
  const { t } = useTranslation();
  const runName = useRunName();
  const formats = useFormats();
  const turnCount = run.turns.length;
  const analysis = useMemo(() => explainRun(run), [run]);
  const textScale = useChartTextScale();
  const selection = useMemo(
    () => createTurnSelection(turnCount, run.bestWindowStartTurn, textScale),
    [turnCount, run.bestWindowStartTurn, textScale],
  );
  const turnsLayout = useRef<LayoutRectangle>(null);
  const view = { run, analysis, selection };
  const best = analysis.window;
  const isMeasured = hasMotion(run.quality);
  return (
    <Screen
      title={runName(run)}
      subtitle={t('run.when', {
        day: formats.day(run.dayKey),
        time: formats.timeOfDay(run.startedAt, run.utcOffsetMin),
      })}
      actions={
        <>
          <RenameRun run={run} />
          <IconButton icon="share-outline" label={t('common.share')} onPress={onShare} testID="run-share" />
        </>
      }
      footer={<TurnPanel {...view} />}
      keptInView={() => (selection.store.getState().turnIndex === null ? null : turnsLayout.current)}
    >
      {isMeasured ? <GRankHero run={run} deltas={deltas} /> : <UnmeasuredHero run={run} />}
      <SlopeLine run={run} />
      {isMeasured && !best && <NoGRankCard {...view} />}
      {turnCount > 0 && (
        <TurnsCard {...view} onLayout={({ nativeEvent }) => (turnsLayout.current = nativeEvent.layout)} />
      )}
      {best && <WhyCard {...view} best={best} />}
      <RunNotes {...view} />
      {isMeasured && <CoachCard run={run} />}
      <RouteSection {...view} />
      <MoreAnalysis {...view} rival={rival} />
      <RunActions run={run} canCompare={best !== null && rival !== null} />
    </Screen>
  );
}

export function RunDetailScreen({ navigation, route }: ScreenProps<'RunDetail'>): ReactElement {
  const { t } = useTranslation();
  const { runId } = route.params;
  const query = useDbQuery(['runReport', runId], (db) => getRunReport(db, runId));
  const report = query.data;
  if (!report) return <RunPlaceholder title={t('run.title')} query={query} />;
  const share = (): void => navigation.navigate('CardBuilder', { kind: 'run', dayKey: report.run.dayKey, runId });
  return <RunDetail key={runId} {...report} onShare={share} />;
}
