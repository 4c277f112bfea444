import { bestWindowTurns, typicalTurn, type ScoredRun, type SideSummary } from '@ski/engine';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Rival } from '../../db/runComparisons';
import { useFormats } from '../../hooks/useFormats';
import { useTurnFormats } from '../../hooks/useTurnFormats';
import { Card, Text } from '../common';
import type { RunViewProps } from './types';
import { TypicalTurnChart, type BestCurve } from './TypicalTurnChart';
import { useAverageRows } from './useAverageRows';
import { useCoaching } from './useCoaching';
import { VersusNames, VersusRows, type VersusRow } from './VersusRows';

function bestCurveOf(run: ScoredRun, name: string): BestCurve | null {
  const { loadCurveG } = typicalTurn(bestWindowTurns(run.turns, run.bestWindowStartTurn));
  return loadCurveG.length > 0 ? { name, loadCurveG } : null;
}

function SidesVerdict({ run }: Pick<RunViewProps, 'run'>): ReactElement | null {
  const { t } = useTranslation();
  const { side } = useTurnFormats(run);
  const { percent } = useFormats();
  const sides = useCoaching(run)?.sides;
  if (!sides) return null;
  const lead = sides.kind === 'stronger' ? { side: side(sides.side, 'sideInSentence'), gap: percent(sides.gap) } : {};
  return (
    <Text variant="label" tone={sides.kind === 'unclear' ? 'inkSoft' : 'ink'} testID="sides-verdict">
      {t(`run.sides.${sides.kind}`, { ...lead, count: sides.dayCount })}
    </Text>
  );
}

/** The run's typical turn to each side, as a picture and as figures. */
export function TypicalTurnSection({
  run,
  analysis: { sides },
  rival,
}: RunViewProps & { rival: Rival | null }): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const { side, seconds, degrees } = useTurnFormats(run);
  const averageRows = useAverageRows();
  const names = [side('left'), side('right')] as const;
  const personalBest = rival?.standing === 'personalBest' ? bestCurveOf(rival.run, t('run.personalBest')) : null;
  const rows: VersusRow<SideSummary>[] = [
    ...averageRows,
    { label: t('run.shape.radius'), read: (turn) => turn.radiusM, format: (radiusM) => formats.vertical(radiusM).text },
    { label: t('run.panel.angle'), read: (turn) => turn.angleDeg, format: degrees },
    { label: t('run.shape.build'), read: (turn) => turn.buildMs, format: seconds },
    { label: t('run.shape.hold'), read: (turn) => turn.hold, format: formats.percent },
    { label: t('run.shape.dead'), read: (turn) => turn.deadMs, format: seconds },
    { label: t('common.turns'), read: (turn) => turn.count, format: formats.number },
  ];
  return (
    <Card>
      <TypicalTurnChart gear={run} sides={sides} best={personalBest ?? bestCurveOf(run, t('run.best8'))} />
      <SidesVerdict run={run} />
      <VersusNames names={names} />
      <VersusRows names={names} tones={['ink', 'muted']} subjects={[sides.left, sides.right]} rows={rows} />
    </Card>
  );
}
