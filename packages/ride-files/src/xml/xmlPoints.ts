import type { Fix, PressureSample } from '@ski/engine';
import { parseIsoTime } from '../isoTime';
import { quoted } from '../rideFileError';
import { noSamples, type WholeRide } from '../sampleReader';
import { createTrackCollector } from '../tracks/trackCollector';
import type { PointField } from './dialects';
import { parsePressureReadings } from './ownExtensions';

/** The true geoid changes by less over a ski area. A `geoidheight` that changes more is the rider's own height. */
const MAX_GEOID_RANGE_M = 10;

export type PointTexts = Record<PointField, string>;

export function emptyPoint(): PointTexts {
  // prettier-ignore
  return { time: '', lat: '', lon: '', ele: '', geoidheight: '', speed: '', course: '', hAcc: '', vAcc: '', pressure: '', resumed: '' };
}

export interface XmlPoints {
  startTrack(): void;
  add(texts: PointTexts): Fix | null;
  /** The offset is that of the points' times, if they all have the same. */
  finish(): { samples: WholeRide['samples']; utcOffsetMin: number | null };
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

/** Turns the texts of GPX or TCX points into samples. */
export function createXmlPoints(format: string): XmlPoints {
  const collector = createTrackCollector(format);
  const pressure: PressureSample[] = [];
  const offsetsMin = new Set<number | null>();
  const geoidHeights = new Map<Fix, number>();

  function add(texts: PointTexts): Fix | null {
    const time = texts.time === '' ? { t: NaN, utcOffsetMin: null } : parseIsoTime(texts.time);
    if (!time) return collector.addBad(`time ${quoted(texts.time)} is not a time such as 2026-01-31T09:30:00Z`);
    const [lat, lon, altM] = [toNumber(texts.lat), toNumber(texts.lon), toNumber(texts.ele)];
    if (Number.isNaN(lat + lon + altM) || texts.ele.includes(',')) {
      const fault = numberFault(texts, 'lat', lat) ?? numberFault(texts, 'lon', lon) ?? numberFault(texts, 'ele', altM);
      if (fault) return collector.addBad(fault);
      if ((texts.lat === '') !== (texts.lon === '')) return collector.addBad(`${texts.lat ? 'lon' : 'lat'} is missing`);
    }
    const fix = collector.add({
      t: time.t,
      lat,
      lon,
      altM,
      hAccM: toNumber(texts.hAcc),
      vAccM: toNumber(texts.vAcc),
      speed: toNumber(texts.speed),
      courseDeg: toNumber(texts.course),
    });
    if (!fix) return null;
    offsetsMin.add(time.utcOffsetMin);
    if (!fix.altM && toNumber(texts.geoidheight)) geoidHeights.set(fix, toNumber(texts.geoidheight));
    if (texts.resumed) fix.resumed = true;
    if (texts.pressure) for (const reading of parsePressureReadings(texts.pressure, fix.t)) pressure.push(reading);
    return fix;
  }

  /** SkiApp PRO writes the height there. */
  function takeGeoidHeights(): void {
    const heightsM = [...geoidHeights.values()];
    if (!heightsM.some((heightM) => Math.abs(heightM - heightsM[0]) > MAX_GEOID_RANGE_M)) return;
    for (const [fix, heightM] of geoidHeights) fix.altM = heightM;
  }

  return {
    startTrack: collector.startTrack,
    add,
    finish: () => ({
      samples: {
        ...noSamples(),
        fixes: collector.finish(takeGeoidHeights),
        pressure: pressure.sort((a, b) => a.t - b.t),
      },
      // "+00:00" is mostly another way to write UTC, and no word on the place.
      utcOffsetMin: (offsetsMin.size === 1 && [...offsetsMin][0]) || null,
    }),
  };
}
