/** The texts of one track point. */
export type PointField =
  'time' | 'lat' | 'lon' | 'ele' | 'geoidheight' | 'speed' | 'course' | 'hAcc' | 'vAcc' | 'pressure' | 'resumed';

/** How a format names things, in lower case. */
export interface Dialect {
  format: string;
  trackElement: string;
  pointElement: string;
  /** A field may be an element or an attribute, at any depth in the point. The first that has a value wins. */
  fields: Map<string, PointField>;
}

function byName(namesOfFields: Partial<Record<PointField, string[]>>): Map<string, PointField> {
  return new Map(
    Object.entries(namesOfFields).flatMap(([field, names]) =>
      names.map((name) => [name, field as PointField] as const),
    ),
  );
}

const GPX: Dialect = {
  format: 'GPX',
  trackElement: 'trkseg',
  pointElement: 'trkpt',
  // GPX 1.1 has no place for speed, course or accuracy, so each app nests them in an extension of its own.
  fields: byName({
    time: ['time'],
    lat: ['lat'],
    lon: ['lon'],
    ele: ['ele', 'altitude', 'elevation'],
    geoidheight: ['geoidheight'],
    speed: ['speed', 'velocity'],
    course: ['course', 'cog', 'azimuth', 'bearing'],
    hAcc: ['hacc', 'accuracy', 'accuracy_horizontal', 'horizontal_accuracy', 'horizontalaccuracy'],
    vAcc: ['vacc', 'accuracy_vertical', 'vertical_accuracy', 'verticalaccuracy'],
    pressure: ['pressurereadings'],
    resumed: ['resumed'],
  }),
};

const TCX: Dialect = {
  format: 'TCX',
  trackElement: 'track',
  pointElement: 'trackpoint',
  fields: byName({
    time: ['time'],
    lat: ['latitudedegrees'],
    lon: ['longitudedegrees'],
    ele: ['altitudemeters'],
    speed: ['speed'],
  }),
};

export const DIALECTS_BY_ROOT = new Map([
  ['gpx', GPX],
  ['trainingcenterdatabase', TCX],
]);
