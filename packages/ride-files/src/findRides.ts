import { group } from 'd3-array';
import { appReaderFor } from './archives/appArchives';
import { chunksOf, fileInMemory, peek, readWhole, unpack, type Chunks, type SeekableFile } from './archives/bytes';
import { checkEntryCount, listZip, type ZipEntry } from './archives/zip';
import { MAX_HELD_ZIP_BYTES, MAX_NESTING, MAX_WHOLE_FILE_BYTES, MAX_ZIP_BYTES, maxUnpackedBytes } from './limits';
import { openTextRide, openWholeRide, type OpenRide } from './openRide';
import { readFit } from './readFit';
import { RideFileError, checkFileSize, printable } from './rideFileError';

/** The first entry of the app's backups. */
export const BACKUP_MANIFEST = 'ski-run-tracker-backup.json';

const SIGNATURE_BYTES = 12;
/** In an archive, files with other names are not opened: an account's export is mostly photos and lists. */
const RIDE_NAME = /\.(gpx|tcx|fit|slopes|skiz)(\.gz)?$/i;
const MAYBE_RIDE_NAME = /\.(csv|tsv|txt|xml|zip|gz)$|(^|\/)[^./]+$/i;
/** macOS adds a hidden twin of each file. */
const HIDDEN_NAME = /(^|\/)\.[^/]*$/;
/** What Excel and LibreOffice put in their workbooks, which are zips too. */
const WORKBOOK_PATHS = ['xl/workbook.xml', 'content.xml'];

/** `path` leads to it inside an archive, and is empty for the file itself. */
export type Finding = { path: string } & (
  ({ kind: 'ride' } & OpenRide) | { kind: 'backup'; entries: ZipEntry[] } | { kind: 'refused'; error: RideFileError }
);

interface Content {
  path: string;
  /** How many archives it lies in. */
  depth: number;
  /** 0 where it is not known beforehand. */
  sizeBytes: number;
  chunks: Chunks;
  /** Null where it can be read only once, from its start. */
  seekable: SeekableFile | null;
}

export interface FindOptions {
  /** Gets the share of the file that has been read, from 0 to 1. */
  onProgress?(share: number): void;
  /** The path of an earlier finding. The archive's other files are then not opened. */
  onlyPath?: string;
}

/** What one file has cost so far, with all the archives inside it. */
interface Search extends FindOptions {
  packedBytes: number;
  unpackedBytes: number;
  entryCount: number;
}

const joinPath = (outer: string, inner: string): string => [outer, printable(inner)].filter(Boolean).join('/');
const folderOf = ({ path }: ZipEntry): string => path.slice(0, path.lastIndexOf('/') + 1);
const isOverspent = (search: Search): boolean => search.unpackedBytes > maxUnpackedBytes(search.packedBytes);

async function* counted(chunks: Chunks, onBytes: (count: number) => void): Chunks {
  for await (const chunk of chunks) {
    onBytes(chunk.length);
    yield chunk;
  }
}

function charged(unpacked: Chunks, search: Search): Chunks {
  return counted(unpacked, (count) => {
    search.unpackedBytes += count;
    checkFileSize(search.unpackedBytes, maxUnpackedBytes(search.packedBytes), 'unpacked archive');
  });
}

/** Turns a refusal into a finding, so that the files after it are still read. */
async function* orRefusal(path: string, findings: AsyncIterable<Finding>): AsyncIterable<Finding> {
  try {
    yield* findings;
  } catch (error) {
    if (!(error instanceof RideFileError)) throw error;
    yield { path, kind: 'refused', error };
  }
}

/** A folder is one day of Slopes or Ski Tracks, or else each of its files stands for itself. */
async function* findInFolder(zip: Content, entries: ZipEntry[], search: Search): AsyncIterable<Finding> {
  const folder = folderOf(entries[0]);
  const byName = new Map(entries.map((entry) => [entry.path.slice(folder.length).toLowerCase(), entry]));
  const readApp = appReaderFor((name) => byName.has(name));

  async function textOf(name: string): Promise<string> {
    const entry = byName.get(name);
    return entry
      ? new TextDecoder().decode(await readWhole(charged(entry.chunks(), search), MAX_WHOLE_FILE_BYTES))
      : '';
  }
  if (readApp) {
    const path = joinPath(zip.path, folder.slice(0, -1));
    return yield { path, kind: 'ride', ...openWholeRide(await readApp(textOf)) };
  }

  for (const entry of entries) {
    const isNamedAsRide = RIDE_NAME.test(entry.path);
    if (isOverspent(search) || !(isNamedAsRide || MAYBE_RIDE_NAME.test(entry.path))) continue;
    const path = joinPath(zip.path, entry.path);
    if (search.onlyPath && !search.onlyPath.startsWith(path)) continue;
    const chunks = charged(entry.chunks(), search);
    const content = { path, depth: zip.depth + 1, sizeBytes: entry.sizeBytes, chunks, seekable: null };
    for await (const finding of orRefusal(path, findIn(content, search))) {
      const isOtherFile = finding.kind === 'refused' && finding.path === path && finding.error.isOtherKindOfFile;
      if (isNamedAsRide || !isOtherFile) yield finding;
    }
  }
}

async function* findInZip(zip: Content, search: Search): AsyncIterable<Finding> {
  checkFileSize(zip.sizeBytes, zip.seekable ? MAX_ZIP_BYTES : MAX_HELD_ZIP_BYTES, 'zip file');
  const file = zip.seekable ?? fileInMemory(await readWhole(zip.chunks, MAX_HELD_ZIP_BYTES, 'zip file'));
  const entries = await listZip(file);
  checkEntryCount((search.entryCount += entries.length));
  if (entries.some(({ path }) => path === BACKUP_MANIFEST)) return yield { path: zip.path, kind: 'backup', entries };
  if (entries.some(({ path }) => WORKBOOK_PATHS.includes(path))) {
    throw new RideFileError('workbook', 'it is a workbook. From a spreadsheet, save as CSV UTF-8');
  }

  const files = entries.filter(({ path }) => !HIDDEN_NAME.test(path));
  let foundCount = 0;
  for (const [folder, inFolder] of group(files, folderOf)) {
    for await (const finding of orRefusal(
      joinPath(zip.path, folder.slice(0, -1)),
      findInFolder(zip, inFolder, search),
    )) {
      foundCount++;
      yield finding;
    }
  }
  if (foundCount === 0) throw new RideFileError('noRides', 'the zip file holds no ride files');
}

async function* findIn(content: Content, search: Search): AsyncIterable<Finding> {
  const { path, depth, sizeBytes } = content;
  const { head, chunks } = await peek(content.chunks, SIGNATURE_BYTES);
  const signature = String.fromCharCode(...Array.from(head.subarray(0, SIGNATURE_BYTES)));
  const isGzip = signature.startsWith('\x1f\x8b');
  const isZip = signature.startsWith('PK\x03\x04') || signature.startsWith('PK\x05\x06');

  if ((isGzip || isZip) && depth >= MAX_NESTING) {
    throw new RideFileError('tooDeep', `archives are nested deeper than the limit of ${MAX_NESTING}`);
  }
  if (isZip) return yield* findInZip({ ...content, chunks }, search);
  if (isGzip) {
    const unpacked = charged(unpack(chunks, 'gzip'), search);
    return yield* findIn({ path, depth: depth + 1, sizeBytes: 0, chunks: unpacked, seekable: null }, search);
  }
  const ride = signature.endsWith('.FIT')
    ? openWholeRide(await readFit(await readWhole(chunks, MAX_WHOLE_FILE_BYTES, 'FIT file')))
    : await openTextRide(chunks, sizeBytes);
  yield { path, kind: 'ride', ...ride };
}

function withProgress(file: SeekableFile, onProgress: (share: number) => void): SeekableFile {
  let readBytes = 0;
  return {
    sizeBytes: file.sizeBytes,
    readAt(offset, length) {
      onProgress(Math.min(1, (readBytes += length) / file.sizeBytes));
      return file.readAt(offset, length);
    },
  };
}

/**
 * Every ride in a file or a stream of any format, and at least one finding for each. The kind of file is told from its
 * content. Read a ride's pieces before asking for the next finding.
 */
export function findRides(file: SeekableFile | Chunks, options: FindOptions = {}): AsyncIterable<Finding> {
  const search: Search = { ...options, packedBytes: 0, unpackedBytes: 0, entryCount: 0 };
  const whole = { path: '', depth: 0 };
  if (!('readAt' in file)) {
    const chunks = counted(file, (count) => (search.packedBytes += count));
    return orRefusal('', findIn({ ...whole, sizeBytes: 0, chunks, seekable: null }, search));
  }
  const seekable = options.onProgress ? withProgress(file, options.onProgress) : file;
  search.packedBytes = file.sizeBytes;
  return orRefusal('', findIn({ ...whole, sizeBytes: file.sizeBytes, chunks: chunksOf(seekable), seekable }, search));
}
