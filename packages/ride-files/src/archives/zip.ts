// Lists a zip by the directory at its end. fflate's own readers would hold the whole archive in memory, or else look for
// entries by their signature, which goes astray in a zip of zips such as a season of `.slopes` files.
import crc32 from 'crc-32';
import { strFromU8 } from 'fflate';
import { MAX_ENTRIES } from '../limits';
import { RideFileError, checkFileSize } from '../rideFileError';
import { chunksOf, unpack, type Chunks, type SeekableFile } from './bytes';

// Record layouts and signatures are those of PKWARE's APPNOTE, section 4.3.
const END = { signature: 0x06054b50, bytes: 22, maxCommentBytes: 0xffff };
const ZIP64_LOCATOR = { signature: 0x07064b50, bytes: 20 };
const ZIP64_END_BYTES = 56;
const ENTRY = { signature: 0x02014b50, bytes: 46 };
const LOCAL_HEADER_BYTES = 30;
const ZIP64_EXTRA_ID = 1;
/** A size or an offset with this value stands in the zip64 extra field. */
const IN_ZIP64_EXTRA = 0xffffffff;
const ENCRYPTED_FLAG = 1;
const METHODS = { stored: 0, deflated: 8 };
const MAX_DIRECTORY_BYTES = 20e6;

export interface ZipEntry {
  /** With its folders. */
  path: string;
  sizeBytes: number;
  /** Throws at the end if the content is not what was packed. */
  chunks(): Chunks;
}

const damaged = (): RideFileError => new RideFileError('damaged', 'the zip file is damaged or truncated');
const uint64 = (view: DataView, at: number): number =>
  view.getUint32(at, true) + view.getUint32(at + 4, true) * 2 ** 32;

async function viewAt(file: SeekableFile, offset: number, length: number): Promise<DataView> {
  if (offset + length > file.sizeBytes) throw damaged();
  const bytes = await file.readAt(offset, length);
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
}

async function findDirectory(file: SeekableFile): Promise<{ count: number; length: number; offset: number }> {
  const tailBytes = Math.min(file.sizeBytes, ZIP64_LOCATOR.bytes + END.bytes + END.maxCommentBytes);
  const tail = await viewAt(file, file.sizeBytes - tailBytes, tailBytes);
  let at = tailBytes - END.bytes;
  while (at >= 0 && tail.getUint32(at, true) !== END.signature) at--;
  if (at < 0) throw damaged();
  const locatorAt = at - ZIP64_LOCATOR.bytes;
  if (locatorAt >= 0 && tail.getUint32(locatorAt, true) === ZIP64_LOCATOR.signature) {
    const end = await viewAt(file, uint64(tail, locatorAt + 8), ZIP64_END_BYTES);
    return { count: uint64(end, 32), length: uint64(end, 40), offset: uint64(end, 48) };
  }
  const count = tail.getUint16(at + 10, true);
  return { count, length: tail.getUint32(at + 12, true), offset: tail.getUint32(at + 16, true) };
}

/** The entry's unpacked size, packed size and offset. */
function extentOf(directory: DataView, at: number, extraAt: number): number[] {
  const values = [24, 20, 42].map((field) => directory.getUint32(at + field, true));
  if (!values.includes(IN_ZIP64_EXTRA)) return values;
  let fieldAt = extraAt;
  while (directory.getUint16(fieldAt, true) !== ZIP64_EXTRA_ID) fieldAt += 4 + directory.getUint16(fieldAt + 2, true);
  let wideCount = 0;
  return values.map((value) => (value === IN_ZIP64_EXTRA ? uint64(directory, fieldAt + 4 + 8 * wideCount++) : value));
}

function readEntry(file: SeekableFile, directory: DataView, at: number): ZipEntry {
  if (directory.getUint32(at, true) !== ENTRY.signature) throw damaged();
  const [flags, method, nameBytes] = [8, 10, 28].map((field) => directory.getUint16(at + field, true));
  const checksum = directory.getInt32(at + 16, true);
  const [sizeBytes, packedBytes, offset] = extentOf(directory, at, at + ENTRY.bytes + nameBytes);
  const name = new Uint8Array(directory.buffer, directory.byteOffset + at + ENTRY.bytes, nameBytes);

  async function* chunks(): Chunks {
    if (flags & ENCRYPTED_FLAG) throw new RideFileError('locked', 'the zip file has a password. Unzip it first');
    if (method !== METHODS.stored && method !== METHODS.deflated) {
      throw new RideFileError('locked', 'the zip file is packed by a method other than deflate. Unzip it first');
    }
    const header = await viewAt(file, offset, LOCAL_HEADER_BYTES);
    const start = offset + LOCAL_HEADER_BYTES + header.getUint16(26, true) + header.getUint16(28, true);
    if (start + packedBytes > file.sizeBytes) throw damaged();
    const packed = chunksOf(file, start, start + packedBytes);
    let found = 0;
    for await (const chunk of method === METHODS.stored ? packed : unpack(packed, 'zip')) {
      found = crc32.buf(chunk, found);
      yield chunk;
    }
    if (found !== checksum) throw damaged();
  }
  return { path: strFromU8(name).replace(/\\/g, '/'), sizeBytes, chunks };
}

export function checkEntryCount(count: number): void {
  if (count > MAX_ENTRIES) {
    throw new RideFileError('tooManyEntries', `the archive has more than the limit of ${MAX_ENTRIES} entries`);
  }
}

export async function listZip(file: SeekableFile): Promise<ZipEntry[]> {
  const { count, length, offset } = await findDirectory(file);
  checkEntryCount(count);
  checkFileSize(length, MAX_DIRECTORY_BYTES, "zip file's list of entries");
  const directory = await viewAt(file, offset, length);
  const entries: ZipEntry[] = [];
  try {
    for (let at = 0; entries.length < count;) {
      entries.push(readEntry(file, directory, at));
      // The name, the extra fields and the comment follow the record.
      at += [28, 30, 32].reduce((bytes, field) => bytes + directory.getUint16(at + field, true), ENTRY.bytes);
    }
  } catch (error) {
    throw error instanceof RangeError ? damaged() : error;
  }
  return entries;
}
