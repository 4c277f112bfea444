import { join } from 'node:path';
import { boundaryBounds, toResortMap, type Resort, type ResortMap } from '@ski/contract';
import { area } from '@turf/area';
import { ExportError, readFeatures, type FeatureReader } from './features';
import { outlineMap } from './outline';
import { readLift, readPiste, type MapPart } from './pistesAndLifts';
import { readSkiArea, type SkiArea } from './skiAreas';

export interface ExportFiles {
  skiAreas: string;
  /** Without these there are no maps, and only the areas with a drawn boundary become resorts. */
  maps?: { runs: string; lifts: string };
}

export interface MappedResort extends Resort {
  map: ResortMap | null;
}

export interface ReadResorts {
  resorts: MappedResort[];
  /** The areas that are only a point, with no piste or lift to outline them by. */
  unoutlinedIds: string[];
  skippedCount: number;
}

/** Told the share of a file that has been read, from 0 to 1. */
export type ReadProgress = (path: string, share: number) => void;

type Features = Omit<ResortMap, 'bounds'>;

/** The three exports under the names that OpenSkiMap gives them. */
export function exportsIn(folder: string): ExportFiles {
  const pathOf = (name: string): string => join(folder, `${name}.geojson`);
  return { skiAreas: pathOf('ski_areas'), maps: { runs: pathOf('runs'), lifts: pathOf('lifts') } };
}

function toResort({ center, boundary: drawn, ...skiArea }: SkiArea, features: Features): MappedResort | null {
  // In the order of their ids, so that an export in another order gives the same map.
  for (const list of [features.pistes, features.lifts]) list.sort((a, b) => (a.id < b.id ? -1 : 1));
  const map = features.pistes.length + features.lifts.length > 0 ? toResortMap(features) : null;
  const boundary = drawn ?? (map && outlineMap(map));
  if (!boundary) return null;
  const [west, south, east, north] = boundaryBounds(boundary);
  const [centerLon, centerLat] = center ?? [(west + east) / 2, (south + north) / 2];
  const areaM2 = area({ type: 'MultiPolygon', coordinates: boundary });
  return { ...skiArea, centerLat, centerLon, boundary, areaM2, map };
}

/** Reads ski areas, with their downhill pistes and lifts. One faulty feature refuses it all with an `ExportError`. */
export async function readExports(files: ExportFiles, onProgress?: ReadProgress): Promise<ReadResorts> {
  const read = (path: string, onFeature: (feature: FeatureReader) => void): Promise<void> =>
    readFeatures(path, onFeature, (share) => onProgress?.(path, share));
  const found = new Map<string, { skiArea: SkiArea; features: Features }>();
  let areaCount = 0;

  await read(files.skiAreas, (feature) => {
    areaCount++;
    const skiArea = readSkiArea(feature);
    if (!skiArea) return;
    if (found.has(skiArea.id)) feature.refuse(`properties.id: ${skiArea.id} is there twice`);
    found.set(skiArea.id, { skiArea, features: { pistes: [], lifts: [] } });
  });

  async function addParts(path: string, readPart: (feature: FeatureReader) => MapPart | null): Promise<void> {
    await read(path, (feature) => {
      const part = readPart(feature);
      if (!part) return;
      // Text that was built a character at a time takes many times its size until it is copied.
      const { skiAreaIds, pistes, lifts } = structuredClone(part);
      for (const id of skiAreaIds) {
        found.get(id)?.features.pistes.push(...pistes);
        found.get(id)?.features.lifts.push(...lifts);
      }
    });
  }
  if (files.maps) {
    await addParts(files.maps.lifts, readLift);
    await addParts(files.maps.runs, readPiste);
  }

  const resorts: MappedResort[] = [];
  const unoutlinedIds: string[] = [];
  for (const { skiArea, features } of found.values()) {
    const resort = toResort(skiArea, features);
    if (resort) resorts.push(resort);
    else unoutlinedIds.push(skiArea.id);
  }
  if (resorts.length === 0) throw new ExportError(files.skiAreas, 'The file holds no named ski area with an outline.');
  return { resorts, unoutlinedIds, skippedCount: areaCount - resorts.length };
}
