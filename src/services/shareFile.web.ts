// A browser's share sheet takes no files, so the preview downloads them.
import { safeFileName } from './safeFileName';

/** Long enough for the browser to have begun reading. */
const RELEASE_MS = 60_000;

function download(fileName: string, href: string): void {
  Object.assign(document.createElement('a'), { href, download: safeFileName(fileName) }).click();
}

export async function shareText(fileName: string, mimeType: string, text: string): Promise<void> {
  const url = URL.createObjectURL(new Blob([text], { type: mimeType }));
  download(fileName, url);
  setTimeout(() => URL.revokeObjectURL(url), RELEASE_MS);
}

export async function shareImage(fileName: string, uri: string): Promise<void> {
  download(fileName, uri);
}
