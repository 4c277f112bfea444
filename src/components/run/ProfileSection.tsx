import { middleT, positionAt, steadySpeedMps, turnIndexAt, type ProfilePoint } from '@ski/engine';
import { extent } from 'd3-array';
import { area, line } from 'd3-shape';
import { scaleUtc } from 'd3-scale';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Circle, G, Line, Path, Rect } from 'react-native-svg';
import { useFormats } from '../../hooks/useFormats';
import { usePalette } from '../../theme';
import { Chart, Legend, XAxis, YAxis, type Plot } from '../charts';
import { Card, Text } from '../common';
import { useSelectedTurnIndex } from './turnSelection';
import type { RunViewProps } from './types';
import { endsOf } from './windowRange';

/** Wide enough for an altitude in feet. Both charts have it, so that their times line up. */
const LEFT_MARGIN = 44;

interface ProfileChartProps extends RunViewProps {
  field: 'speedMps' | 'altM';
}

function SelectedMoment({ plot, run, selection, field }: ProfileChartProps & { plot: Plot }): ReactElement | null {
  const palette = usePalette();
  const turnIndex = useSelectedTurnIndex(selection);
  if (turnIndex === null) return null;
  const t = middleT(run.turns[turnIndex]);
  const value = field === 'altM' ? positionAt(run.points, t).altM : steadySpeedMps(run, t);
  const x = plot.x(t);
  return (
    <G testID="selected-moment">
      <Line x1={x} x2={x} y1={plot.top} y2={plot.bottom} stroke={palette.ink} strokeWidth={1.5} />
      <Circle cx={x} cy={plot.y(value)} r={6} fill={palette.ink} stroke={palette.card} strokeWidth={2} />
    </G>
  );
}

function ProfileChart(props: ProfileChartProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const formats = useFormats();
  const { run, analysis, selection, field } = props;
  const isSpeed = field === 'speedMps';
  const measure = isSpeed ? formats.speed : formats.vertical;
  const [low = 0, high = 0] = isSpeed ? [0, run.maxSpeedMs] : extent(analysis.profile.flat(), (point) => point.altM);
  const name = t(`run.profile.${field}`, { unit: measure(0).unit });

  function draw(plot: Plot): ReactElement {
    const x = (point: ProfilePoint): number => plot.x(point.t);
    const y = (point: ProfilePoint): number => plot.y(point[field]);
    const best = analysis.window && endsOf(analysis.window);
    const elapsedTicks = scaleUtc([0, analysis.durationMs], [0, 1]).ticks(3);
    return (
      <>
        <YAxis plot={plot} ticks={low < high ? [low, high] : [low]} format={(value) => measure(value).value} />
        {!isSpeed && (
          <XAxis
            plot={plot}
            ticks={elapsedTicks.map((elapsed) => run.startedAt + elapsed.getTime())}
            format={(time) => formats.elapsed(time - run.startedAt)}
          />
        )}
        {analysis.profile.map((part) => (
          <Path key={part[0].t} d={area(x, plot.bottom, y)(part) ?? ''} fill={palette.inset} />
        ))}
        {best && (
          <Rect
            x={plot.x(best.first.startT)}
            y={plot.top}
            width={plot.x(best.last.endT) - plot.x(best.first.startT)}
            height={plot.bottom - plot.top}
            fill={palette.brand}
            fillOpacity={0.3}
            stroke={palette.brand}
          />
        )}
        {analysis.profile.map((part) => (
          <Path
            key={part[0].t}
            d={line(x, y)(part) ?? ''}
            fill="none"
            stroke={palette.ink}
            strokeWidth={2}
            strokeLinejoin="round"
          />
        ))}
      </>
    );
  }

  return (
    <View>
      <Text variant="caption" tone="inkSoft" aria-hidden>
        {name}
      </Text>
      <Chart
        testID={`profile-${field}`}
        summary={t('run.profile.summary', {
          name,
          low: measure(low).value,
          high: measure(high).value,
          duration: formats.elapsed(analysis.durationMs),
        })}
        height={isSpeed ? 90 : 104}
        margins={{ left: LEFT_MARGIN, right: 8, bottom: isSpeed ? 8 : 22 }}
        xDomain={[run.startedAt, run.endedAt]}
        yDomain={[low, high]}
        onPick={(time) => selection.select(turnIndexAt(run.turns, time))}
        overlay={(plot) => <SelectedMoment plot={plot} {...props} />}
      >
        {draw}
      </Chart>
    </View>
  );
}

export function ProfileSection(view: RunViewProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <ProfileChart {...view} field="speedMps" />
      <ProfileChart {...view} field="altM" />
      {view.analysis.window && <Legend entries={[{ label: t('run.best8'), mark: 'area', tone: 'brand' }]} />}
    </Card>
  );
}
