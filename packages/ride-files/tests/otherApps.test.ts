import { analyzeRide, type Fix, type RideSamples } from '@ski/engine';
import { simulateRide } from '@ski/engine/simulator';
import { gzipSync, strToU8 } from 'fflate';
import { describe, expect, it } from 'vitest';
import { writeRideLog } from '../src';
import { sportNamed } from '../src/rideFacts';
import { FIT_SPORTS, fitFile, gpxFile, plainPoint, skizFile, slopesFiles, tcxFile, zipFile } from './madeUpFiles';
import { readOne } from './readAll';

const rest = { kind: 'rest', durationS: 20 } as const;
const ride = simulateRide({
  segments: [rest, { kind: 'lift', durationS: 120 }, rest, { kind: 'descent', durationS: 120 }, rest],
  sensors: { rateHz: 10, hasBarometer: true },
}).samples;
const { fixes } = ride;
const gpsOnly = { fixes, motion: new Float64Array(0), pressure: [] };
const [expected] = analyzeRide(gpsOnly).runs;

const time = ({ t }: Fix) => `<time>${new Date(t).toISOString()}</time>`;
const withSpeed = (unit: number) => (fix: Fix) =>
  `${plainPoint(fix)}<extensions><gte:gps speed="${fix.speedMs! * unit}"/></extensions>`;
const gpx = (point: (fix: Fix, index: number) => string) => gpxFile([fixes], { point });

function expectTheRun(samples: RideSamples) {
  const { runs } = analyzeRide(samples);
  expect(runs).toHaveLength(1);
  expect(runs[0].verticalM / expected.verticalM).toBeCloseTo(1, 1);
  expect(runs[0].distanceM / expected.distanceM).toBeCloseTo(1, 1);
}

describe("other apps' files", () => {
  it.each(
    Object.entries({
      'GPX in m/s': gpx(withSpeed(1)),
      'GPX in mph, as Slopes writes it': gpx(withSpeed(2.236936)),
      'GPX in km/h': gpx(withSpeed(3.6)),
      'GPX in knots': gpx(withSpeed(1.943844)),
      'a ride log in km/h': writeRideLog({
        ...ride,
        fixes: fixes.map((fix) => ({ ...fix, speedMs: fix.speedMs! * 3.6 })),
      }),
      TCX: tcxFile(fixes),
      "TCX with each position apart from its height and speed, as in Suunto's files": tcxFile(fixes).replace(
        /(<Time>[^<]*<\/Time>)(<Position>.*<\/Position>)(.*)/g,
        '$1$3<Trackpoint>$1$2</Trackpoint>',
      ),
      FIT: fitFile(fixes),
      'gzipped FIT': gzipSync(fitFile(fixes)),
      'zipped GPX': zipFile({ 'day.gpx': gpx(withSpeed(1)) }),
      '.slopes': zipFile(slopesFiles(fixes)),
      '.skiz': skizFile(ride),
    }),
  )('%s gives the run, and speeds in m/s', async (_, file) => {
    const { samples } = await readOne(file);
    expect(samples.fixes.map((fix) => fix.speedMs)).toEqual(fixes.map((fix) => expect.closeTo(fix.speedMs!, 2)));
    expectTheRun(samples);
  });

  it.each(
    Object.entries({
      'speeds that are all 0': gpx(withSpeed(0)),
      'speeds in no known unit': gpx(withSpeed(100)),
      'a ride log whose speeds are all 0': writeRideLog({
        ...gpsOnly,
        fixes: fixes.map((fix) => ({ ...fix, speedMs: 0 })),
      }),
      'ele twice, as Slopes for iOS writes it': gpx((fix) => `${plainPoint(fix)}<ele>${fix.altM}</ele>`),
      "SkiApp PRO's heights in geoidheight": gpx((fix) => `${time(fix)}<geoidheight>${fix.altM}</geoidheight>`),
      'one height that is NaN': gpx((fix, i) => (i === 200 ? `<ele>NaN</ele>${time(fix)}` : plainPoint(fix))),
      'one time that cannot be read': gpx((fix, i) => (i === 200 ? '<time>soon</time>' : plainPoint(fix))),
      'decimal commas': gpx(plainPoint).replace(/(\d)\.(\d+)(?=["<])(?!" [ec])/g, '$1,$2'),
      'a bare & in the name, and padding at the end': `${gpx(plainPoint).replace('My day', 'R&R')}\0\0`,
      'the day, and its run again': gpxFile([fixes.slice(170), fixes]),
    }),
  )('%s gives the run from the positions', async (_, file) => {
    const { samples } = await readOne(file);
    expect(samples.fixes.filter((fix) => fix.speedMs !== null)).toEqual([]);
    expectTheRun(samples);
  });

  it.each([
    ['OpenTracks', '<opentracks:accuracy_horizontal>90</opentracks:accuracy_horizontal>'],
    ['Apple Health', '<hAcc>90</hAcc><vAcc>9</vAcc>'],
  ])("drops the fixes that %s's extension marks as poor", async (_, accuracy) => {
    const isPoor = (index: number) => index >= 200 && index < 220 && index % 2 === 0;
    const strayed = fixes.map((fix, i) => (isPoor(i) ? { ...fix, lon: fix.lon + 0.0003 } : fix));
    const point = (fix: Fix, i: number) => `${plainPoint(fix)}<extensions>${isPoor(i) ? accuracy : ''}</extensions>`;
    const { samples } = await readOne(gpxFile([strayed], { point }));
    expect(samples.fixes.filter((fix) => fix.hAccM === 90)).toHaveLength(10);
    expectTheRun(samples);
  });

  it.each([
    ['every height 0', gpxFile([fixes.map((fix) => ({ ...fix, altM: 0 }))]), 'noHeights'],
    ['a true geoid height alone', gpx((fix) => `${time(fix)}<geoidheight>48</geoidheight>`), 'noHeights'],
    [
      'a ride log without heights',
      writeRideLog({ ...gpsOnly, fixes: fixes.map((fix) => ({ ...fix, altM: 0 })) }),
      'noHeights',
    ],
    ['two riders at once', gpxFile([fixes, fixes.map((fix) => ({ ...fix, t: fix.t + 20_000 }))]), 'twoRiders'],
    [
      'two riders in one segment',
      gpxFile([[...fixes, ...fixes.map((fix) => ({ ...fix, lat: fix.lat + 0.001 }))]]),
      'twoRiders',
    ],
    [
      'a planned TCX course',
      '<TrainingCenterDatabase><Courses><Course/></Courses></TrainingCenterDatabase>',
      'noTimes',
    ],
    ['a truncated FIT', fitFile(fixes).slice(0, 2000), 'damaged'],
    [
      'a FIT from a camera whose clock counts from switching on',
      fitFile(fixes.map((fix) => ({ ...fix, t: fix.t - fixes[0].t + Date.UTC(1990, 0, 1) }))),
      'badPoints',
    ],
    ['"<gpx " 100,000 times', '<gpx '.repeat(100_000), 'damaged'],
    ['"<gpx>" 100,000 times', '<gpx>'.repeat(100_000), 'damaged'],
    ['two GPX files end to end', gpx(plainPoint).repeat(2), 'damaged'],
    ['KML', '<kml></kml>', 'unknownKind'],
  ])('refuses %s', async (_, file, code) => {
    expect((await readOne(file)).code).toBe(code);
  });

  it('names the cause when acceleration is in g', async () => {
    const motion = ride.motion.map((value, i) => (i % 11 >= 1 && i % 11 <= 3 ? value / 9.80665 : value));
    expect(await readOne(writeRideLog({ ...ride, motion }))).toMatchObject({
      code: 'accelerationUnit',
      message: expect.stringContaining('in g'),
    });
  });

  it("takes a .skiz file's barometer", async () => {
    const { pressure } = (await readOne(skizFile(ride))).samples;
    expect(pressure.map(({ pressureHpa }) => pressureHpa)).toEqual(
      ride.pressure.map(({ pressureHpa }) => expect.closeTo(pressureHpa)),
    );
  });

  it.each([
    ['GPX in UTC', gpx(plainPoint), null, null],
    ['GPX in local time', gpxFile([fixes], { type: 'AlpineSki' }).replaceAll('Z<', '+01<'), 'ski', 60],
    [
      "Ski Tracks' GPX",
      gpx(plainPoint).replace('<trk>', '<metadata><x:timezone>GMT-7</x:timezone></metadata><trk>'),
      null,
      -420,
    ],
    ['TCX', tcxFile(fixes, 'Biking'), 'other', null],
    ['FIT', fitFile(fixes, FIT_SPORTS.snowboarding, 540), 'snowboard', 540],
    ['.slopes', zipFile(slopesFiles(fixes)), 'snowboard', -420],
    ['.skiz', skizFile(ride), 'ski', 330],
    ['a gzipped ride log', gzipSync(strToU8(writeRideLog(gpsOnly))), null, null],
  ])('reads the sport and the zone of %s', async (_, file, sport, utcOffsetMin) => {
    expect((await readOne(file)).facts).toMatchObject({ sport, utcOffsetMin });
  });

  it.each([
    ['resort_skiing_snowboarding_ws', 'snow'],
    ['BackcountrySki', 'ski'],
    ['Ski Run', 'ski'],
    ['cross_country_skiing', 'other'],
    ['MountainBikeRide', 'other'],
    ['Run', 'other'],
    ['9', null],
  ])('takes the sport %s as %s', (word, sport) => expect(sportNamed(word)).toBe(sport));
});
