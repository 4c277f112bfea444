import { unpackMaps, type ResortMap } from '@ski/contract';
import type { Bounds } from '@ski/engine';
import { useMemo } from 'react';
import { areSameMaps, getMapsOver } from '../db/resortMaps';
import { toMountainShapes, type MountainShape } from '../services/map/mountainShapes';
import { useDbQuery } from './useDbQuery';

/** About 5 km. Views of one resort then share a query, and a rider who pans finds its neighbours. */
const GRID_DEG = 0.05;
const NO_MAPS: ResortMap[] = [];
const NO_SHAPES: MountainShape[] = [];

/** A day's screens all show one mountain. */
let lastShaped = { maps: NO_MAPS, shapes: NO_SHAPES };

function shapesOf(maps: ResortMap[]): MountainShape[] {
  if (!areSameMaps(maps, lastShaped.maps)) lastShaped = { maps, shapes: toMountainShapes(unpackMaps(maps)) };
  return lastShaped.shapes;
}

/** The stored pistes and lifts in and around an area. */
export function useMountainShapes([west, south, east, north]: Bounds): MountainShape[] {
  const below = (deg: number): number => Math.round(deg / GRID_DEG - 1) * GRID_DEG;
  const above = (deg: number): number => Math.round(deg / GRID_DEG + 1) * GRID_DEG;
  const area: Bounds = [below(west), below(south), above(east), above(north)];
  const maps = useDbQuery(['maps', ...area], (db) => getMapsOver(db, area)).data ?? NO_MAPS;
  return useMemo(() => (maps.length === 0 ? NO_SHAPES : shapesOf(maps)), [maps]);
}
