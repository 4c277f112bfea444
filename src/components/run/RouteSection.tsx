import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useFormats } from '../../hooks/useFormats';
import { NO_VALUE } from '../../i18n/formats';
import { shortResortName } from '../../i18n/shortResortName';
import { Card, Section, StatGrid } from '../common';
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
  const turnCount = run.quality.noGRankReason === 'noMotion' ? NO_VALUE : formats.number(run.turnCount);
  return (
    <Section title={t('run.map.title', { resort })}>
      {run.points.length > 0 && <RunMap {...view} />}
      <Card>
        <StatGrid
          columns={width < THREE_COLUMN_WIDTH ? 2 : 3}
          stats={[
            { label: t('common.distance'), ...formats.distance(run.distanceM), testID: 'run-distance' },
            { label: t('common.vertical'), ...formats.vertical(run.verticalM), testID: 'run-vertical' },
            { label: t('common.maxSpeed'), ...formats.speed(run.maxSpeedMs) },
            { label: t('common.turns'), value: turnCount, testID: 'run-turn-count' },
            { label: t('run.map.start'), value: formats.timeOfDay(run.startedAt, run.utcOffsetMin) },
            { label: t('run.map.end'), value: formats.timeOfDay(run.endedAt, run.utcOffsetMin) },
          ]}
        />
      </Card>
    </Section>
  );
}
