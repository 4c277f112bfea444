import { greatest, least } from 'd3-array';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Progress } from '../../db/progress';
import { useFormats } from '../../hooks/useFormats';
import { useRunName } from '../../hooks/useRunName';
import { SPACE, themedStyles } from '../../theme';
import { Legend, type LegendEntry } from '../charts';
import { Button, Card, IconButton, Segmented, Text } from '../common';
import { ProgressChart, type ProgressDot } from './ProgressChart';

const STEPS = ['allRuns', 'dayBests'] as const;

interface SeasonProgressProps {
  /** With at least one run. */
  progress: Progress;
  onOpenRun: (runId: string) => void;
}

/** The season's chart, with buttons that walk through its runs for gloves and screen readers. */
export function SeasonProgress({ progress, onOpenRun }: SeasonProgressProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const formats = useFormats();
  const runName = useRunName();
  const [step, setStep] = useState<(typeof STEPS)[number]>('allRuns');
  const [selectedId, setSelectedId] = useState<string>();

  const dots = useMemo(() => progress.runs.map((run, x): ProgressDot => ({ ...run, x })), [progress.runs]);
  const stops = step === 'allRuns' ? dots : dots.filter((dot) => dot.isDayBest);
  const selected = dots.find((dot) => dot.id === selectedId) ?? greatest(dots, (dot) => dot.gRank) ?? dots[0];
  const previous = stops.filter((dot) => dot.x < selected.x).pop();
  const next = stops.find((dot) => dot.x > selected.x);

  const { seasonKey, bestGRank } = progress.sinceLastSeason.earlier;
  const personalBest = formats.gRank(dots[dots.length - 1].personalBest);
  const legend: LegendEntry[] = [
    { mark: 'dot', tone: 'inkSoft', label: t('history.progress.run') },
    { mark: 'dot', tone: 'brandInk', label: t('history.progress.dayBest') },
    { mark: 'line', tone: 'ink', label: t('history.progress.personalBest', { gRank: personalBest }) },
  ];
  if (bestGRank !== null) {
    const label = t('history.progress.lastSeasonBest', { season: seasonKey, gRank: formats.gRank(bestGRank) });
    legend.push({ mark: 'dashed', tone: 'inkSoft', label });
  }

  return (
    <>
      <Card>
        <Text variant="heading" role="heading">
          {t('history.progress.everyRun')}
        </Text>
        <ProgressChart
          dots={dots}
          lastSeasonBest={bestGRank}
          selected={selected}
          onPick={(x) => setSelectedId(least(stops, (dot) => Math.abs(dot.x - x))?.id)}
          onOpen={(dot) => {
            setSelectedId(dot.id);
            onOpenRun(dot.id);
          }}
        />
        <Legend entries={legend} />
      </Card>
      <Card>
        <View style={styles.stepper}>
          <IconButton
            icon="chevron-back"
            label={t('history.progress.previous')}
            style={styles.step}
            disabled={!previous}
            onPress={() => setSelectedId(previous?.id)}
          />
          <View style={styles.selected} accessible aria-live="polite" testID="progress-selected">
            <Text variant="figureLarge">{formats.gRank(selected.gRank)}</Text>
            <Text variant="label" centered numberOfLines={2}>
              {runName(selected)}
            </Text>
            <Text variant="caption" tone="inkSoft" centered>
              {formats.day(selected.dayKey)}
            </Text>
          </View>
          <IconButton
            icon="chevron-forward"
            label={t('history.progress.next')}
            style={styles.step}
            disabled={!next}
            onPress={() => setSelectedId(next?.id)}
          />
        </View>
        <Button label={t('history.progress.open')} onPress={() => onOpenRun(selected.id)} />
        <Segmented
          label={t('history.progress.stepThrough')}
          choices={STEPS.map((value) => ({ value, label: t(`history.progress.${value}`) }))}
          value={step}
          onChange={setStep}
        />
      </Card>
    </>
  );
}

const useStyles = themedStyles((palette) => ({
  stepper: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  step: { backgroundColor: palette.raised },
  selected: { flex: 1, alignItems: 'center' },
}));
