import { open, type FileHandle } from 'node:fs/promises';
import { findRides, type Finding, type SeekableFile } from '@ski/ride-files';

function seekable(handle: FileHandle, sizeBytes: number): SeekableFile {
  return {
    sizeBytes,
    async readAt(offset, length) {
      const { buffer, bytesRead } = await handle.read(new Uint8Array(length), 0, length, offset);
      return buffer.subarray(0, bytesRead);
    },
  };
}

/** What a file or a pipe holds. `onProgress` gets the share read, from 0 to 1. */
export async function* ridesInFile(path: string, onProgress: (share: number) => void): AsyncIterable<Finding> {
  const handle = await open(path);
  try {
    const stats = await handle.stat();
    yield* findRides(stats.isFile() ? seekable(handle, stats.size) : handle.createReadStream(), { onProgress });
  } finally {
    await handle.close();
  }
}
