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
