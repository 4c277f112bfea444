// A browser's share sheet takes no files, so the preview downloads them.
import { safeFileName } from './safeFileName';

/** Long enough for the browser to have begun reading. */
const RELEASE_MS = 60_000;

function download(fileName: string, href: string): void {
  Object.assign(document.createElement('a'), { href, download: safeFileName(fileName) }).click();
}

function downloadParts(fileName: string, mimeType: string, parts: BlobPart[]): void {
  const url = URL.createObjectURL(new Blob(parts, { type: mimeType }));
  download(fileName, url);
  setTimeout(() => URL.revokeObjectURL(url), RELEASE_MS);
}

export async function shareText(fileName: string, mimeType: string, text: string): Promise<void> {
  downloadParts(fileName, mimeType, [text]);
}

export async function shareBytes(
  fileName: string,
  mimeType: string,
  fill: (write: (bytes: Uint8Array) => void) => Promise<void>,
): Promise<void> {
  // The browser keeps blobs outside the page's memory, and on disk when they are many.
  const parts: Blob[] = [];
  await fill((bytes) => parts.push(new Blob([bytes.slice()])));
  downloadParts(fileName, mimeType, parts);
}

export async function shareImage(fileName: string, uri: string): Promise<void> {
  download(fileName, uri);
}
