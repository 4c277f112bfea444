import type { Fix } from '@ski/engine';
import { XMLParser, XMLValidator } from 'fast-xml-parser';
import { ALTITUDE, LATITUDE, LONGITUDE, rangeFault, reportedOrNull, type Range } from '../quantities';
import { RideFileError, checkFileSize, quoted } from '../rideFileError';
import { noSamples, type SampleReader } from '../sampleReader';

/** About two days at one point a second. GPX is parsed whole, so its limit is lower than a ride log's. */
const MAX_GPX_BYTES = 50e6;
const ISO_TIME = /^(\d{4}-\d\d-\d\d)[T ](\d\d:\d\d:\d\d(?:\.\d+)?)(Z|[+-]\d\d:?\d\d)?$/;

type Element = Record<string, unknown>;

const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
  parseTagValue: false,
  processEntities: false,
});

const isElement = (node: unknown): node is Element => typeof node === 'object' && node !== null;

function children(parents: Element[], name: string): Element[] {
  return parents.flatMap((parent) => parent[name]).filter(isElement);
}

function textOf(node: unknown): string {
  return isElement(node) ? textOf(node['#text']) : typeof node === 'string' ? node : '';
}

/** GPX 1.0 has speed and course on the point. Since 1.1, each app nests them in an extension of its own. */
function findText(element: Element, name: string): string {
  if (name in element) return textOf(element[name]);
  for (const child of Object.values(element)) {
    const text = isElement(child) ? findText(child, name) : '';
    if (text !== '') return text;
  }
  return '';
}

function toFix(point: Element, index: number): Fix {
  function fail(name: string, fault: string): never {
    const text = textOf(point[name]);
    throw new RideFileError(`track point ${index + 1}: ${name} ${text ? `${quoted(text)} ${fault}` : 'is missing'}`);
  }
  function measured(name: string, range: Range): number {
    const value = Number(textOf(point[name]) || NaN);
    const fault = rangeFault(value, range);
    return fault ? fail(name, fault) : value;
  }
  const reported = (name: string): number | null => reportedOrNull(Number(findText(point, name) || NaN));

  // GPX times are UTC, whereas Date would read one without a zone as local.
  const [, date, clock, zone = 'Z'] = ISO_TIME.exec(textOf(point.time)) ?? [];
  const t = date ? Date.parse(`${date}T${clock}${zone.replace(/(\d\d)(\d\d)/, '$1:$2')}`) : NaN;
  if (Number.isNaN(t)) fail('time', 'is not a time such as 2026-01-31T09:30:00Z');
  return {
    t,
    lat: measured('lat', LATITUDE),
    lon: measured('lon', LONGITUDE),
    altM: textOf(point.ele) === '' ? null : measured('ele', ALTITUDE),
    hAccM: null,
    vAccM: null,
    speedMs: reported('speed'),
    courseDeg: reported('course'),
  };
}

function parseXml(text: string): Element {
  if (!/<\/(\w+:)?gpx\s*>|<gpx[^>]*\/>/.test(text)) throw new RideFileError('the GPX is truncated: it has no </gpx>');
  const verdict = XMLValidator.validate(text.trimStart());
  if (verdict !== true) throw new RideFileError(`line ${verdict.err.line}: the GPX is not well-formed XML`);
  try {
    return parser.parse(text) as Element;
  } catch (error) {
    throw new RideFileError(`the GPX cannot be parsed: ${quoted((error as Error).message)}`);
  }
}

function readFixes(text: string): Fix[] {
  const points = ['gpx', 'trk', 'trkseg', 'trkpt'].reduce(children, [parseXml(text)]);
  if (points.length === 0) throw new RideFileError('the GPX has no track points');
  if (!points.some((point) => textOf(point.time))) {
    throw new RideFileError('the GPX has no times: it is a planned route, not a recording');
  }
  const fixes = points.flatMap((point, index) => (textOf(point.time) ? toFix(point, index) : []));
  if (fixes.every((fix) => fix.altM === null)) throw new RideFileError('the GPX has no elevations, which runs need');
  // Some apps write 0 for what they do not measure, and a rider who is always at rest makes no run.
  for (const name of ['speedMs', 'courseDeg'] as const) {
    if (fixes.every((fix) => !fix[name])) for (const fix of fixes) fix[name] = null;
  }
  return fixes.sort((a, b) => a.t - b.t);
}

/** `head` is the start of the file. The whole file is then pushed, `head` included. */
export function createGpxReader(head: string, fileBytes: number): SampleReader {
  if (!/<(\w+:)?gpx\b/.test(head)) throw new RideFileError('not a ride log or GPX file: it is XML of another kind');
  checkFileSize(fileBytes, MAX_GPX_BYTES, 'GPX file');
  let whole = '';
  return {
    push(text) {
      whole += text;
      // A pipe does not tell its size beforehand.
      checkFileSize(whole.length, MAX_GPX_BYTES, 'GPX file');
      return noSamples();
    },
    finish: () => ({ ...noSamples(), fixes: readFixes(whole) }),
  };
}
