import { cellAt, resortAt, type LatLon, type ResortSummary } from '@ski/contract';
import { useEffect, useEffectEvent, useMemo } from 'react';
import { resortKeeper } from '../app/resorts';
import { listResortsInCell } from '../db/resorts';
import { reportError } from '../device/crashReports';
import { useNetwork } from '../stores/network';
import { useDbQuery } from './useDbQuery';

/** A visit that finds everything stored sends nothing, so this only sets how soon a failed one is tried again. */
const VISIT_EVERY_MS = 35_000;

/** The resort at a position, by the stored boundaries. While online, it keeps them and the resort's map up to date. */
export function useResortAt(position: LatLon | null): Pick<ResortSummary, 'id' | 'name'> | null {
  const isOnline = useNetwork((network) => network.isOnline);
  const cell = position && cellAt(position);
  const known = useDbQuery(['resortsInCell', cell], async (db) => (cell ? listResortsInCell(db, cell) : [])).data;
  const resort = useMemo(() => (position && known ? resortAt(known, position) : null), [known, position]);

  const visit = useEffectEvent(() => position && resortKeeper.visit(position).catch(reportError));
  useEffect(() => {
    if (!cell || !isOnline) return;
    void visit();
    const timer = setInterval(() => visit(), VISIT_EVERY_MS);
    return () => clearInterval(timer);
  }, [cell, resort?.id, isOnline]);
  return resort;
}
