import { Zip, ZipDeflate, ZipPassThrough, strToU8 } from 'fflate';

export interface ZipWriter {
  addText(path: string, text: string): void;
  /** For content that is compressed already. */
  addPacked(path: string, parts: readonly Uint8Array[]): void;
  finish(): void;
}

/** Hands each entry to `write` as it is added. */
export function createZipWriter(write: (bytes: Uint8Array) => void): ZipWriter {
  const zip = new Zip((error, bytes) => {
    if (error) throw error;
    write(bytes);
  });

  function add(entry: ZipDeflate | ZipPassThrough, parts: readonly Uint8Array[]): void {
    zip.add(entry);
    for (const part of parts) entry.push(part);
    entry.push(new Uint8Array(0), true);
  }

  return {
    // Higher levels save little more, and take several times as long without a JIT.
    addText: (path, text) => add(new ZipDeflate(path, { level: 1 }), [strToU8(text)]),
    addPacked: (path, parts) => add(new ZipPassThrough(path), parts),
    finish: () => zip.end(),
  };
}
