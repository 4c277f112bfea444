import { Gunzip, Inflate } from 'fflate';
import { RideFileError, checkFileSize } from '../rideFileError';

const CHUNK_BYTES = 1 << 16;
/** Deflate can grow a thousandfold, so little is unpacked at a time. */
const PACKED_CHUNK_BYTES = 1 << 14;

export type Chunks = AsyncIterable<Uint8Array>;

/** A file that can be read at any place: on a disk, in a browser or in memory. */
export interface SeekableFile {
  sizeBytes: number;
  /** Returns fewer bytes only at the end of the file. */
  readAt(offset: number, length: number): Promise<Uint8Array>;
}

export function fileInMemory(bytes: Uint8Array): SeekableFile {
  return { sizeBytes: bytes.length, readAt: async (offset, length) => bytes.subarray(offset, offset + length) };
}

export async function* chunksOf(file: SeekableFile, start: number = 0, end: number = file.sizeBytes): Chunks {
  for (let at = start; at < end; at += CHUNK_BYTES) yield await file.readAt(at, Math.min(CHUNK_BYTES, end - at));
}

function joinBytes(parts: readonly Uint8Array[]): Uint8Array<ArrayBuffer> {
  const joined = new Uint8Array(parts.reduce((length, part) => length + part.length, 0));
  let offset = 0;
  for (const part of parts) {
    joined.set(part, offset);
    offset += part.length;
  }
  return joined;
}

export async function readWhole(chunks: Chunks, maxBytes: number, kind?: string): Promise<Uint8Array<ArrayBuffer>> {
  const parts: Uint8Array[] = [];
  let length = 0;
  for await (const chunk of chunks) {
    checkFileSize((length += chunk.length), maxBytes, kind);
    parts.push(chunk);
  }
  return joinBytes(parts);
}

/** Looks at the first `length` bytes or more. `chunks` then gives the whole file, those included. */
export async function peek(source: Chunks, length: number): Promise<{ head: Uint8Array; chunks: Chunks }> {
  const iterator = source[Symbol.asyncIterator]();
  let head: Uint8Array = new Uint8Array(0);
  while (head.length < length) {
    const { done, value } = await iterator.next();
    if (done) break;
    head = joinBytes([head, value]);
  }
  async function* chunks(): Chunks {
    yield head;
    yield* { [Symbol.asyncIterator]: () => iterator };
  }
  return { head, chunks: chunks() };
}

export async function* unpack(packed: Chunks, format: 'gzip' | 'zip'): Chunks {
  const ready: Uint8Array[] = [];
  const keep = (bytes: Uint8Array): void => void ready.push(bytes);
  const stream = format === 'gzip' ? new Gunzip(keep) : new Inflate(keep);

  function* take(bytes: Uint8Array, isLast: boolean): Iterable<Uint8Array> {
    try {
      stream.push(bytes, isLast);
    } catch {
      throw new RideFileError('damaged', `the ${format} file is damaged or truncated`);
    }
    for (const unpacked of ready.splice(0)) {
      for (let at = 0; at < unpacked.length; at += CHUNK_BYTES) yield unpacked.subarray(at, at + CHUNK_BYTES);
    }
  }

  for await (const chunk of packed) {
    for (let at = 0; at < chunk.length; at += PACKED_CHUNK_BYTES) {
      yield* take(chunk.subarray(at, at + PACKED_CHUNK_BYTES), false);
    }
  }
  yield* take(new Uint8Array(0), true);
}
