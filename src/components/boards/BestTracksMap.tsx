import type { BestTrack, LatLon } from '@ski/contract';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormats } from '../../hooks/useFormats';
import { SPACE, themedStyles, usePalette } from '../../theme';
import { MAP_INK } from '../../theme/mapColors';
import { RiderActions } from '../account/RiderActions';
import { Sheet, Text, Touchable } from '../common';
import { MAX_ZOOM, RouteMap, type MapLine, type MapMarker } from '../map';
import { clusterTracks, drawTrack, type DrawnTrack, type TrackGroup } from '../../services/map/trackClusters';
import { TrackRow } from './TrackRow';

const SELECTED_WIDTH = 6;
/** Labels are grouped again after this much zoom. */
const ZOOM_STEP = 0.25;

interface BestTracksMapProps {
  tracks: readonly BestTrack[];
  /** The rider whose track is selected and in view at first. */
  profileId: string | undefined;
}

export function BestTracksMap({ tracks, profileId }: BestTracksMapProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const formats = useFormats();
  const { brand } = usePalette();
  const drawn = useMemo(() => tracks.map(drawTrack), [tracks]);
  const routesOf = (some: readonly DrawnTrack[]): LatLon[] => some.flatMap((track) => track.route);
  const [selectedId, setSelectedId] = useState(profileId);
  const [fit, setFit] = useState(() => ({
    to: drawn.find((track) => track.profileId === profileId)?.route ?? routesOf(drawn),
    key: 0,
  }));
  const [zoom, setZoom] = useState(0);
  const [listed, setListed] = useState<DrawnTrack[] | null>(null);
  const selected = drawn.find((track) => track.profileId === selectedId);

  const groupsAt = useMemo(() => clusterTracks(drawn, MAX_ZOOM), [drawn]);
  const groups = useMemo(() => groupsAt(zoom), [groupsAt, zoom]);
  const lines = useMemo((): MapLine[] => {
    const others = drawn.filter((track) => track !== selected);
    return [
      ...others.map((track) => ({ id: track.profileId, coordinates: track.route, color: MAP_INK.route })),
      ...(selected
        ? [{ id: selected.profileId, coordinates: selected.route, color: brand, width: SELECTED_WIDTH }]
        : []),
    ];
  }, [drawn, selected, brand]);

  function markerOf({ position, tracks: members }: TrackGroup): MapMarker {
    const [best, ...rest] = members;
    const selectedColor = members.some((track) => track === selected) ? brand : null;
    const marker = { id: best.profileId, kind: 'badge', position, color: selectedColor ?? MAP_INK.ring } as const;
    const words = { name: best.displayName, score: formats.gRank(best.gRank), count: rest.length + 1 };
    if (rest.length > 0) {
      return { ...marker, text: t('boards.tracks.cluster', words), label: t('boards.tracks.clusterLabel', words) };
    }
    const color = selectedColor ?? MAP_INK.route;
    return { ...marker, color, text: words.score, label: t('boards.tracks.label', words) };
  }

  function openGroup(id: string): void {
    const members = groups.find((group) => group.tracks[0].profileId === id)?.tracks ?? [];
    if (members.length <= 1) return setSelectedId(id);
    // Zooming in may never part riders who took the same line, so a cluster opens as a list.
    setListed(members);
  }

  function show(track: DrawnTrack): void {
    setListed(null);
    setSelectedId(track.profileId);
    setFit({ to: track.route, key: fit.key + 1 });
  }

  return (
    <>
      <RouteMap
        isInteractive
        label={t('boards.tracks.mapLabel', { count: drawn.length })}
        lines={lines}
        markers={groups.map(markerOf)}
        fitTo={fit.to}
        fitKey={fit.key}
        onLinePress={setSelectedId}
        onMarkerPress={openGroup}
        onZoomChange={(level) => setZoom(Math.floor(level / ZOOM_STEP) * ZOOM_STEP)}
        style={styles.map}
      />
      <View style={styles.panel} aria-live="polite" testID="selected-track">
        {selected ? (
          <View style={styles.selected}>
            <View style={styles.track}>
              <TrackRow track={selected} />
            </View>
            <RiderActions rider={selected} />
          </View>
        ) : (
          <Text tone="inkSoft">{t(selectedId ? 'boards.tracks.riderHasNone' : 'boards.tracks.hint')}</Text>
        )}
      </View>
      {listed && (
        <Sheet title={t('boards.tracks.listTitle', { count: listed.length })} onClose={() => setListed(null)}>
          {listed.map((track) => (
            <Touchable key={track.profileId} onPress={() => show(track)} testID="listed-track">
              <TrackRow track={track} />
            </Touchable>
          ))}
        </Sheet>
      )}
    </>
  );
}

const useStyles = themedStyles((palette) => ({
  map: { flex: 1 },
  selected: { flexDirection: 'row', marginRight: -SPACE.gutter },
  track: { flex: 1 },
  panel: {
    minHeight: 76,
    justifyContent: 'center',
    paddingHorizontal: SPACE.gutter,
    paddingVertical: SPACE.md,
    borderTopWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.card,
  },
}));
