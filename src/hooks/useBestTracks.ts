import type { BestTracks } from '@ski/contract';
import type { UseQueryResult } from '@tanstack/react-query';
import type { StackRoutes } from '../app/routes';
import { useServerQuery } from './useServerQuery';

/** A resort's best tracks, including that of the rider who was asked for, however far down they rank. */
export function useBestTracks(params: StackRoutes['BestTracks']): UseQueryResult<BestTracks> {
  const { resortId, profileId, ...period } = params;
  return useServerQuery(['bestTracks', params], async (api) => {
    const { resort, tracks } = await api.getBestTracks(resortId, period);
    if (!profileId || tracks.some((track) => track.profileId === profileId)) return { resort, tracks };
    const track = await api.getRiderBestTrack(resortId, profileId, period);
    return { resort, tracks: track ? [...tracks, track] : tracks };
  });
}
