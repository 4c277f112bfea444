import { useMemo } from 'react';
import { snapped, type Camera, type Size } from '../../services/map/camera';
import type { MapView } from '../../services/map/mountainShapes';

/** The mountain is drawn again after a pan of this many points, or a pinch of this much zoom. */
const PAN_STEP = 256;
const ZOOM_STEP = 0.25;

/** The same object for as long as the view is the same. */
export function useSameCamera({ x, y, zoom }: Camera): Camera {
  return useMemo(() => ({ x, y, zoom }), [x, y, zoom]);
}

/** What to draw the mountain for. On a map that moves, that is a wider view which lags behind. */
export function useMountainView(camera: Camera, size: Size, isInteractive: boolean): MapView {
  const zoom = Math.floor(camera.zoom / ZOOM_STEP) * ZOOM_STEP;
  const drawn = useSameCamera(isInteractive ? snapped(camera, PAN_STEP, zoom) : camera);
  return useMemo(() => {
    const margin = isInteractive ? PAN_STEP : 0;
    return { camera: drawn, size: { width: size.width + margin, height: size.height + margin } };
  }, [drawn, size, isInteractive]);
}
