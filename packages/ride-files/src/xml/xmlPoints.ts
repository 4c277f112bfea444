import type { PressureSample, RideSamples } from '@ski/engine';
import { parseIsoTime } from '../isoTime';
import { quoted } from '../rideFileError';
import type { FilePoint } from '../tracks/pointTable';
import { createTrackCollector } from '../tracks/trackCollector';
import type { PointField } from './dialects';
import { parsePressureReadings } from './ownExtensions';

export type PointTexts = Record<PointField, string>;

export function emptyPoint(): PointTexts {
  // prettier-ignore
  return { time: '', lat: '', lon: '', ele: '', geoidheight: '', speed: '', course: '', hAcc: '', vAcc: '', pressure: '', resumed: '' };
}

export interface XmlPoints {
  startTrack(): void;
  /** Null where the point was left out. */
  add(texts: PointTexts): FilePoint | null;
  /** The offset is that of the points' times, if they all have the same. */
  finish(): { pieces: Iterable<RideSamples>; utcOffsetMin: number | null };
}

/** Some apps format numbers in the phone's language, with a decimal comma. */
function toNumber(text: string): number {
  if (text === '') return NaN;
  const value = Number(text);
  return Number.isNaN(value) ? Number(text.replace(',', '.').replace('−', '-')) : value;
}

function numberFault(texts: PointTexts, name: 'lat' | 'lon' | 'ele', value: number): string | null {
  const text = texts[name];
  if (name === 'ele' && /^\d,\d{3}$/.test(text)) return `ele ${quoted(text)} may have a thousands separator`;
  if (!Number.isNaN(value) || /^(nan|null|none|)$/i.test(text)) return null;
  return `${name} ${quoted(text)} is not a number`;
}

function pointFault(texts: PointTexts, { t, lat, lon, altM }: FilePoint): string | null {
  if (Number.isNaN(t) && texts.time !== '')
    return `time ${quoted(texts.time)} is not a time such as 2026-01-31T09:30:00Z`;
  if (!Number.isNaN(lat + lon + altM) && !texts.ele.includes(',')) return null;
  if ((texts.lat === '') !== (texts.lon === '')) return `${texts.lat ? 'lon' : 'lat'} is missing`;
  return numberFault(texts, 'lat', lat) ?? numberFault(texts, 'lon', lon) ?? numberFault(texts, 'ele', altM);
}

/** Turns the texts of GPX or TCX points into samples. */
export function createXmlPoints(format: string): XmlPoints {
  const collector = createTrackCollector(format);
  const pressure: PressureSample[] = [];
  const offsetsMin = new Set<number | null>();

  function add(texts: PointTexts): FilePoint | null {
    const time = parseIsoTime(texts.time);
    const point: FilePoint = {
      t: time?.t ?? NaN,
      lat: toNumber(texts.lat),
      lon: toNumber(texts.lon),
      altM: toNumber(texts.ele),
      hAccM: toNumber(texts.hAcc),
      vAccM: toNumber(texts.vAcc),
      speed: toNumber(texts.speed),
      courseDeg: toNumber(texts.course),
      geoidM: toNumber(texts.geoidheight),
      resumed: texts.resumed !== '',
    };
    const fault = pointFault(texts, point);
    if (fault) collector.addBad(fault);
    if (fault || !collector.add(point)) return null;
    offsetsMin.add(time?.utcOffsetMin ?? null);
    if (texts.pressure) for (const reading of parsePressureReadings(texts.pressure, point.t)) pressure.push(reading);
    return point;
  }

  return {
    startTrack: collector.startTrack,
    add,
    finish: () => ({
      pieces: collector.finish(pressure),
      // "+00:00" is mostly another way to write UTC, and no word on the place.
      utcOffsetMin: (offsetsMin.size === 1 && [...offsetsMin][0]) || null,
    }),
  };
}
