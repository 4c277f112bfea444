import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { exportsIn, readExports } from '../src';

/** A GeoJSON feature that reaches `degrees` to each side of a position. */
export function squareResort(id: string, lat: number, lon: number, degrees: number, properties: object = {}) {
  const corners = [
    [-1, -1],
    [1, -1],
    [1, 1],
    [-1, 1],
    [-1, -1],
  ];
  const ring = corners.map(([east, north]) => [lon + east * degrees, lat + north * degrees]);
  return {
    type: 'Feature',
    properties: { id, name: id, ...properties },
    geometry: { type: 'Polygon', coordinates: [ring] },
  };
}

export function featureCollection(features: object[]) {
  return JSON.stringify({ type: 'FeatureCollection', features });
}

export function pointResort(id: string, lat: number, lon: number) {
  return { ...squareResort(id, lat, lon, 0), geometry: { type: 'Point', coordinates: [lon, lat] } };
}

function mapped(id: string, skiAreaId: string, coordinates: number[][], properties: object) {
  return {
    type: 'Feature',
    geometry: { type: 'LineString', coordinates: coordinates.map((place) => [...place, 2000]) },
    properties: { id, name: id, status: 'operating', skiAreas: [{ properties: { id: skiAreaId } }], ...properties },
  };
}

export function runFeature(id: string, skiAreaId: string, line: number[][], properties: object = {}) {
  const usual = { type: 'run', uses: ['downhill'], difficulty: 'easy', difficultyConvention: 'europe' };
  return mapped(id, skiAreaId, line, { ...usual, ...properties });
}

export function liftFeature(id: string, skiAreaId: string, line: number[][], properties: object = {}) {
  return mapped(id, skiAreaId, line, { type: 'lift', liftType: 'chair_lift', ...properties });
}

type Export = string | object[];

/** Reads exports from files. Each is given as its features, or as the file's text. */
export async function readAsExports(skiAreas: Export, maps?: { runs: Export; lifts: Export }) {
  const folder = mkdtempSync(join(tmpdir(), 'ski-exports-'));
  for (const [name, content] of Object.entries({ ski_areas: skiAreas, ...maps })) {
    writeFileSync(join(folder, `${name}.geojson`), typeof content === 'string' ? content : featureCollection(content));
  }
  const files = exportsIn(folder);
  return readExports(maps ? files : { skiAreas: files.skiAreas }).finally(() => rmSync(folder, { recursive: true }));
}
