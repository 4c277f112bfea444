import { joinSamples, type RideSamples } from '@ski/engine';
import { simulateRide } from '@ski/engine/simulator';
import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { RideFileError, createRideFileReader, readRideFile, writeRideLog } from '../index';

const T = 1736931600123;
const ROWS = [
  'time_ms,acc_x,acc_y,acc_z,gyro_x,gyro_y,gyro_z,lat,lon,alt_m,speed_ms,pressure_hpa'.split(','),
  `${T},0.5,-1.25,9.81,0.1,0.2,-0.3,46.5,8.25,2100.5,0,790.25`.split(','),
  `${T + 20},0.75,-1,9.5,,,,,,,,`.split(','),
  `${T + 20},,,,,,,46.501,8.251,,-1,`.split(','),
];
const UNKNOWN = { hAccM: null, vAccM: null, courseDeg: null };
const NO_ATTITUDE = [NaN, NaN, NaN, NaN];
const SAMPLES: RideSamples = {
  fixes: [
    { t: T, lat: 46.5, lon: 8.25, altM: 2100.5, speedMs: 0, ...UNKNOWN },
    { t: T + 20, lat: 46.501, lon: 8.251, altM: null, speedMs: null, ...UNKNOWN },
  ],
  motion: new Float64Array(
    [
      [T, 0.5, -1.25, 9.81, 0.1, 0.2, -0.3, ...NO_ATTITUDE],
      [T + 20, 0.75, -1, 9.5, NaN, NaN, NaN, ...NO_ATTITUDE],
    ].flat(),
  ),
  pressure: [{ t: T, pressureHpa: 790.25 }],
};

const csv = (rows: string[][], delimiter = ',') => rows.map((row) => `${row.join(delimiter)}\n`).join('');
const mapCells = (change: (cell: string) => string) => ROWS.map((row) => row.map(change));
const CLEAN = csv(ROWS);
const [HEADER] = CLEAN.split('\n');
const COMMAS = mapCells((cell) => cell.replace('.', ','));
const ride = simulateRide({ segments: [{ kind: 'descent', turns: 6 }], sensors: { hasBarometer: true } }).samples;

describe('reading a ride log', () => {
  it.each(
    Object.entries({
      'nothing done to it': CLEAN,
      'semicolons and decimal commas': csv(COMMAS, ';'),
      tabs: csv(ROWS, '\t'),
      'quoted decimal commas': csv(COMMAS.map((row) => row.map((cell) => `"${cell}"`))),
      'a byte-order mark, quotes and CRLF': `\ufeff${csv(mapCells((cell) => `"${cell}"`)).replaceAll('\n', '\r\n')}`,
      'CR alone': CLEAN.replaceAll('\n', '\r'),
      'no last line break': CLEAN.trimEnd(),
      capitals: CLEAN.toUpperCase(),
      padding: csv(mapCells((cell) => ` ${cell} `)),
      'true minus signs': CLEAN.replaceAll('-', '−'),
      'reversed columns': csv(ROWS.map((row) => [...row].reverse())),
      'blank rows': CLEAN.replaceAll('\n', '\n\n,,,,,,,,,,,\n'),
      'title rows': `My day; the best, so far\nsep=,\n\n${CLEAN}`,
      'an unknown column of notes': csv(ROWS.map((row, i) => [i ? '"icy, ""fast""\nrun"' : 'note', ...row])),
      'a row of units': csv([ROWS[0], ['', 'm/s2', 'm/s2', '(m/s2)'], ...ROWS.slice(1)]),
      'a repeated header': csv([ROWS[0], ROWS[1], ROWS[0], ROWS[2], ROWS[3]]),
      'a time in full scientific form': CLEAN.replace(String(T), '1.736931600123E+12'),
    }),
  )('gives the same samples with %s', (_, text) => {
    expect(readRideFile(text)).toEqual(SAMPLES);
  });

  it.each([
    ['', 'the file is empty'],
    [' \r\n', 'the file is empty'],
    ['%PDF\u0003\u0004\u0000', 'not a ride file'],
    [Buffer.from(`\ufeff${CLEAN}`, 'utf16le').toString(), 'it is UTF-16'],
    [CLEAN.replace('9.81', '0.1').replace('9.5', '0.1'), 'are in g'],
    ['{"runs": []}', 'no header row has a time_ms column'],
    ['<html></html>', 'XML of another kind'],
    [`${HEADER}\n`, 'no rows with a position or motion'],
    [`time_ms,note\n${T},x\n`, 'neither lat, lon, alt_m nor acc_x'],
    [CLEAN.replace('acc_z', 'other'), 'has acc_x, acc_y but lacks acc_z'],
    [CLEAN.replace('speed_ms', 'LAT'), 'the column lat twice'],
    [CLEAN.slice(0, -8), 'line 4: the file is truncated'],
    [CLEAN.replace('0.75,', ''), 'line 3: the row has only 11 cells'],
    [csv(COMMAS), 'line 2: 22 cells where the header has 12'],
    [CLEAN.replace('0.75', '"0.75'), 'line 3: a quotation mark is not closed'],
    [CLEAN.replace('0.75', ''), 'line 3: acc_x, acc_y, acc_z belong together'],
    [`Title\n\n${CLEAN.replace('0.75', '#REF!')}`, 'line 5: acc_x "#REF!" is not a number'],
    [CLEAN.replace('2100.5', '"2,100"'), 'alt_m "2,100" mixes decimal points and commas'],
    [CLEAN.replace('2100.5', '"2,100.5"'), 'without thousands separators'],
    [CLEAN.replace('790.25', '79025'), 'pressure_hpa "79025" is outside 200 to 1200 hPa'],
    [CLEAN.replace('46.5,', '146.5,'), 'line 2: lat "146.5" is outside -90 to 90 degrees'],
    [CLEAN.replace(String(T), ''), 'line 2: time_ms is empty'],
    [CLEAN.replace(String(T), String(T / 1000)), 'it looks like seconds'],
    [CLEAN.replace(String(T), '1.74E+12'), 'rounded by a spreadsheet'],
    [csv([ROWS[0], ROWS[2], ROWS[1]]), 'line 3: time_ms goes backwards'],
  ])('refuses bad file %# and names the cause', (text, cause) => {
    expect(() => readRideFile(text)).toThrow(RideFileError);
    expect(() => readRideFile(text)).toThrow(cause);
  });

  it('joins a rotation rate on a row of its own to the accelerations just after it', () => {
    const rows = [`${T},,,,1,2,3`, `${T + 5},4,5,6,,,`, `${T + 500},4,5,6,,,`];
    const { motion } = readRideFile([ROWS[0].slice(0, 7).join(','), ...rows].join('\n'));
    expect([...motion]).toEqual(
      [
        [T + 5, 4, 5, 6, 1, 2, 3, ...NO_ATTITUDE],
        [T + 500, 4, 5, 6, NaN, NaN, NaN, ...NO_ATTITUDE],
      ].flat(),
    );
  });

  it('gives the same samples wherever the text is cut into pieces', () => {
    const text = writeRideLog(ride)
      .replace(/(.*)\n/g, '$1,"a ""b""\nc"\r\n')
      .replace('"a ""b""\nc"', 'note');
    expect(text.length).toBeGreaterThan(100_000);
    const expected = writeRideLog(ride);
    fc.assert(
      fc.property(fc.integer({ min: 1, max: 500 }), (size) => {
        const reader = createRideFileReader(text.length);
        const parts = [];
        for (let at = 0; at < text.length; at += size) parts.push(reader.push(text.slice(at, at + size)));
        expect(writeRideLog(joinSamples([...parts, reader.finish()]))).toBe(expected);
      }),
      { seed: 1, numRuns: 10 },
    );
  });

  it('reads a damaged file or refuses it in one line, and never crashes', () => {
    const damage = fc.string({ unit: fc.constantFrom(...'",;\n\r.-e1 <\0'), maxLength: 4 });
    fc.assert(
      fc.property(fc.nat(CLEAN.length), fc.nat(20), damage, (at, removed, inserted) => {
        try {
          readRideFile(CLEAN.slice(0, at) + inserted + CLEAN.slice(at + removed));
          return true;
        } catch (error) {
          return error instanceof RideFileError && !/[\r\n]/.test(error.message);
        }
      }),
      { seed: 2, numRuns: 1000 },
    );
  });
});

describe('writing a ride log', () => {
  it('reads back to the same samples, digit for digit', () => {
    expect(readRideFile(writeRideLog(SAMPLES))).toEqual(SAMPLES);
    expect(readRideFile(writeRideLog(ride))).toEqual(ride);
  });

  it.each(['mocked', 'resumed'])('puts late fixes in time order, and keeps the mark of a %s one', (flag) => {
    const fixes = [SAMPLES.fixes[0], { ...SAMPLES.fixes[1], [flag]: true }];
    expect(readRideFile(writeRideLog({ ...SAMPLES, fixes: [fixes[1], fixes[0]] })).fixes).toEqual(fixes);
  });

  it('leaves out an impossible reading, so that the rest stays readable', () => {
    const fixes = [...SAMPLES.fixes, { ...SAMPLES.fixes[0], t: T + 40, lat: NaN }];
    const pressure = [...SAMPLES.pressure, { t: T + 20, pressureHpa: 0 }];
    expect(readRideFile(writeRideLog({ ...SAMPLES, fixes, pressure }))).toEqual(SAMPLES);
  });
});
