import {
  measuredPartsBetween,
  middleT,
  pointsBetween,
  positionAt,
  unbrokenParts,
  turnIndexNear,
  type TrackPoint,
  type WindowAnalysis,
} from '@ski/engine';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { useFormats } from '../../hooks/useFormats';
import { useTurnFormats } from '../../hooks/useTurnFormats';
import { usePalette } from '../../theme';
import { MAP_INK } from '../../theme/mapColors';
import { Segmented } from '../common';
import { routeLines, RouteMap, type MapLine, type MapMarker } from '../map';
import { useSelectedTurnIndex, type TurnSelection } from './turnSelection';
import type { RunViewProps } from './types';
import { endsOf, turnRangeOf } from './windowRange';

const ROUTE_WIDTH = 4;
const BEST_WIDTH = 7;
/** Under this share of the run's time, the best 8 are a dot on the whole route, and get a badge. */
const SMALL_SHARE = 0.1;

type Framing = 'run' | 'best';

/** Close up, each turn is a line of its own, since a fix a second is too coarse to show where one ends. */
function linesOf(points: TrackPoint[], spans: { startT: number; endT: number }[], bestColor: string): MapLine[] {
  return [
    ...routeLines('run', unbrokenParts(points), MAP_INK.ownRoute, ROUTE_WIDTH),
    ...spans.flatMap(({ startT, endT }) =>
      routeLines('best', measuredPartsBetween(points, startT, endT), bestColor, BEST_WIDTH),
    ),
  ];
}

function spanOf(best: WindowAnalysis): { startT: number; endT: number } {
  const { first, last } = endsOf(best);
  return { startT: first.startT, endT: last.endT };
}

interface FramedMapProps extends RunViewProps {
  /** The best 8, when the map is close up on them. */
  framed: WindowAnalysis | null;
  onShowBest: () => void;
}

function FramedMap({ run, analysis, selection, framed, onShowBest }: FramedMapProps): ReactElement {
  const { window, durationMs } = analysis;
  const { t } = useTranslation();
  const { brand } = usePalette();
  const { gRank } = useFormats();
  const { turnNumber } = useTurnFormats();
  const turnIndex = useSelectedTurnIndex(selection);
  const { points, turns } = run;

  const { lines, fitTo } = useMemo(() => {
    const spans = framed?.turns ?? (window ? [spanOf(window)] : []);
    const close = framed && spanOf(framed);
    return {
      lines: linesOf(points, spans, brand),
      fitTo: close ? pointsBetween(points, close.startT, close.endT) : points,
    };
  }, [points, window, framed, brand]);

  const markers: MapMarker[] = [
    { id: 'start', kind: 'start', position: points[0] },
    { id: 'end', kind: 'end', position: points[points.length - 1] },
  ];
  const badge = (id: string, time: number, text: string, label?: string): number =>
    markers.push({ id, kind: 'badge', position: positionAt(points, time), text, color: brand, label });
  if (framed) {
    for (const [id, turn] of Object.entries(endsOf(framed))) {
      if (turn.index !== turnIndex) badge(id, middleT(turn), turnNumber(turn.index));
    }
  } else if (window && !window.turns.some(({ index }) => index === turnIndex)) {
    const { startT, endT } = spanOf(window);
    if (endT - startT < SMALL_SHARE * durationMs)
      badge('best', (startT + endT) / 2, gRank(run.gRank), t('run.map.showBest'));
  }
  if (turnIndex !== null) {
    markers.push({ id: 'selection', kind: 'selection', position: positionAt(points, middleT(turns[turnIndex])) });
  }

  return (
    <RouteMap
      style={styles.map}
      label={window ? t('run.map.summaryRanked', turnRangeOf(window)) : t('run.map.summary')}
      lines={lines}
      markers={markers}
      fitTo={fitTo}
      onPress={(place) => selection.select(turnIndexNear(turns, points, place))}
      onMarkerPress={onShowBest}
    />
  );
}

function useIsSelectionOutside({ store }: TurnSelection, window: WindowAnalysis | null): boolean {
  return useStore(
    store,
    ({ turnIndex }) => turnIndex !== null && !window?.turns.some(({ index }) => index === turnIndex),
  );
}

/** The route, whole or close up on the best 8. `run.points` must not be empty. */
export function RunMap(view: RunViewProps): ReactElement {
  const { t } = useTranslation();
  const { run, analysis, selection } = view;
  const [chosen, setChosen] = useState<Framing>('run');
  // The selected turn is always on the map.
  const isOutside = useIsSelectionOutside(selection, analysis.window);
  const framing = isOutside ? 'run' : chosen;

  function frame(wanted: Framing): void {
    setChosen(wanted);
    if (wanted === 'best' && isOutside) selection.select(run.bestWindowStartTurn);
  }

  return (
    <>
      <FramedMap {...view} framed={framing === 'best' ? analysis.window : null} onShowBest={() => frame('best')} />
      {analysis.window && (
        <Segmented
          label={t('run.map.framing')}
          choices={[
            { value: 'run', label: t('run.map.wholeRun') },
            { value: 'best', label: t('run.best8') },
          ]}
          value={framing}
          onChange={frame}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ map: { height: 300 } });
