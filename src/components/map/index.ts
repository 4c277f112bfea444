export { groupByArea } from '../../services/map/areas';
export { MAX_ZOOM } from '../../services/map/camera';
export { routeLines, type MapLine } from '../../services/map/lines';
export { MapBadge } from './MarkerFace';
export { RouteMap } from './RouteMap';
export { RouteThumbnail } from './RouteThumbnail';
export type { MapMarker } from './types';
