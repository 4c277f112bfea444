export { groupByArea } from './areas';
export { MAX_ZOOM } from './camera';
export { routeLines } from './lines';
export { MapBadge } from './MarkerFace';
export { RouteMap } from './RouteMap';
export { RouteThumbnail } from './RouteThumbnail';
export type { MapLine, MapMarker } from './types';
