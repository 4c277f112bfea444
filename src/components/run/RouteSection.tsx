import { pitchDeg } from '@ski/engine';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { hasMotion } from '../../db/days';
import { useFormats } from '../../hooks/useFormats';
import { useTurnFormats } from '../../hooks/useTurnFormats';
import { shortResortName } from '../../i18n/shortResortName';
import { Card, Section, StatGrid, type Stat } from '../common';
import { RunMap } from './RunMap';
import type { RunViewProps } from './types';

/** On a narrower phone, a third of the card cannot hold a time of day. */
const THREE_COLUMN_WIDTH = 375;

export function RouteSection(view: RunViewProps): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const { width } = useWindowDimensions();
  const { run } = view;
  const resort = run.resortName ? shortResortName(run.resortName) : t('common.unknownArea');
  const { degrees } = useTurnFormats();
  // Without motion, the vertical leads the screen and there is no count of turns.
  const [steepness, length]: Stat[] = hasMotion(run.quality)
    ? [
        { label: t('common.vertical'), ...formats.vertical(run.verticalM), testID: 'run-vertical' },
        { label: t('common.turns'), value: formats.number(run.turnCount), testID: 'run-turn-count' },
      ]
    : [
        { label: t('common.pitch'), value: degrees(pitchDeg(run)) },
        { label: t('common.duration'), value: formats.elapsed(view.analysis.durationMs) },
      ];
  return (
    <Section title={t('run.map.title', { resort })}>
      {run.points.length > 0 && <RunMap {...view} />}
      <Card>
        <StatGrid
          columns={width < THREE_COLUMN_WIDTH ? 2 : 3}
          stats={[
            { label: t('common.distance'), ...formats.distance(run.distanceM), testID: 'run-distance' },
            steepness,
            { label: t('common.maxSpeed'), ...formats.speed(run.maxSpeedMs) },
            length,
            { label: t('run.map.start'), value: formats.timeOfDay(run.startedAt, run.utcOffsetMin) },
            { label: t('run.map.end'), value: formats.timeOfDay(run.endedAt, run.utcOffsetMin) },
          ]}
        />
      </Card>
    </Section>
  );
}
