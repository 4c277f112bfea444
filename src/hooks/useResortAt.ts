import { resortAt, type LatLon, type ResortSummary } from '@ski/contract';
import { useEffect, useMemo } from 'react';
import { appDatabase } from '../db/appDatabase';
import { listBoundedResorts } from '../db/resorts';
import { ridersApiFor } from '../services/ridersApi';
import { createResortLookup } from '../services/sync/resortLookup';
import { useNetwork } from '../stores/network';
import { useDbQuery } from './useDbQuery';

// With no token, the server cannot tell whose position it is.
const lookUpResort = createResortLookup(appDatabase, ridersApiFor(null));

/** The resort at a position. The server is asked once, and its boundary then serves offline too. */
export function useResortAt(position: LatLon | null): Pick<ResortSummary, 'id' | 'name'> | null {
  const isOnline = useNetwork((network) => network.isOnline);
  const known = useDbQuery(['boundedResorts'], listBoundedResorts).data;
  const resort = useMemo(() => (position && known ? resortAt(known, position) : null), [known, position]);
  const isUnknown = known !== undefined && resort === null;
  useEffect(() => {
    if (position && isUnknown && isOnline) void lookUpResort(position);
  }, [position, isUnknown, isOnline]);
  return resort;
}
