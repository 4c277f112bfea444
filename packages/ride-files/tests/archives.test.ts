import { simulateRide } from '@ski/engine/simulator';
import * as fc from 'fast-check';
import { Zip, ZipDeflate, gzipSync, strToU8 } from 'fflate';
import { describe, expect, it } from 'vitest';
import { fitFile, gpxFile, slopesFiles, tcxFile, zipFile } from './madeUpFiles';
import { readAll, readOne } from './readAll';

const { fixes } = simulateRide({ segments: [{ kind: 'descent', turns: 4 }], sensors: { hasMotion: false } }).samples;
const gpx = gpxFile([fixes]);
const outcomes = async (file: Uint8Array) =>
  (await readAll(file)).map(({ path, code, samples }) => [path, code ?? samples.fixes.length]);

/** With each entry's size after its content, as macOS and web services write zips. */
function streamedZip(files: Record<string, Uint8Array>) {
  const parts: Uint8Array[] = [];
  const zip = new Zip((_, part) => parts.push(part));
  for (const [name, bytes] of Object.entries(files)) {
    const entry = new ZipDeflate(name, { level: 0 });
    zip.add(entry);
    entry.push(bytes, true);
  }
  zip.end();
  return Buffer.concat(parts);
}

describe('archives', () => {
  it("finds the rides in an account's export, passes over its other files, and goes on after a bad one", async () => {
    const unzippedSlopes = Object.entries(slopesFiles(fixes)).map(([name, text]) => [`Monday/${name}`, text]);
    const archive = zipFile({
      'activities.csv': 'Activity ID,Name\n1,Morning ski\n',
      'media/1.jpg': new Uint8Array([255, 216, 0]),
      '__MACOSX/activities/._1.gpx': new Uint8Array(4),
      'activities/1.gpx': gpx.slice(0, -50),
      'activities/2.fit.gz': gzipSync(fitFile(fixes)),
      'activities/3.TCX': tcxFile(fixes),
      'activities/4.gpx': '',
      'more.zip': zipFile({ 'Sölden.gpx': gpx }),
      ...Object.fromEntries(unzippedSlopes),
    });
    expect(await outcomes(archive)).toEqual([
      ['more.zip/Sölden.gpx', fixes.length],
      ['activities/1.gpx', 'damaged'],
      ['activities/2.fit.gz', fixes.length],
      ['activities/3.TCX', fixes.length],
      ['activities/4.gpx', 'empty'],
      ['Monday', fixes.length],
    ]);
  });

  it('reads a streamed zip of zips', async () => {
    const slopes = zipFile(slopesFiles(fixes));
    expect(await outcomes(streamedZip({ 'a.slopes': slopes, 'b.slopes': slopes }))).toEqual([
      ['a.slopes', fixes.length],
      ['b.slopes', fixes.length],
    ]);
  });

  const changed = (bytes: Uint8Array, change: (copy: Buffer) => unknown) => {
    const copy = Buffer.from(bytes);
    change(copy);
    return copy;
  };
  const zip = zipFile({ 'day.gpx': gpx });
  const nested = (depth: number): Uint8Array => (depth === 0 ? strToU8(gpx) : gzipSync(nested(depth - 1)));

  it.each([
    ['no rides', zipFile({ 'notes.txt': 'wax' }), 'noRides'],
    ['nothing', zipFile({}), 'noRides'],
    ['a workbook', zipFile({ 'xl/workbook.xml': '<workbook/>' }), 'workbook'],
    ['its end cut off', zip.slice(0, -30), 'damaged'],
    ['a gzip cut off', nested(1).slice(0, -30), 'damaged'],
    [
      'one digit changed',
      changed(streamedZip({ 'day.gpx': strToU8(gpx) }), (copy) => copy.write('3', copy.indexOf('lat="') + 5)),
      'damaged',
    ],
    ['a password', changed(zip, (copy) => (copy[copy.indexOf('PK\x01\x02') + 8] |= 1)), 'locked'],
    ['too many entries', changed(zip, (copy) => copy.writeUInt16LE(60_000, copy.length - 12)), 'tooManyEntries'],
    ['five levels', nested(5), 'tooDeep'],
    [
      'far more inside than any recording',
      gzipSync(gzipSync(Buffer.alloc(22e6, ' ').fill('<gpx>', 0, 5), { level: 1 })),
      'tooLarge',
    ],
  ])('refuses an archive with %s', async (_, file, code) => {
    expect((await readOne(file)).code).toBe(code);
  });

  it('reads a damaged file or refuses it, and never crashes', async () => {
    const files = [zip, zipFile(slopesFiles(fixes)), nested(2), fitFile(fixes), strToU8(tcxFile(fixes))];
    await fc.assert(
      fc.asyncProperty(fc.constantFrom(...files), fc.nat(), fc.nat(255), async (file, at, byte) => {
        expect(await readAll(changed(file, (copy) => (copy[at % copy.length] = byte)))).not.toHaveLength(0);
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});
