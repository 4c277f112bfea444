import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { safeFileName } from './safeFileName';

/** The system clears the cache by itself, and the app that receives the file may read it long after the sheet closes. */
function cacheFile(fileName: string): File {
  const file = new File(Paths.cache, safeFileName(fileName));
  if (file.exists) file.delete();
  return file;
}

/** Opens the system's share sheet with a text file. It does not say whether the rider shared it. */
export async function shareText(fileName: string, mimeType: string, text: string): Promise<void> {
  const file = cacheFile(fileName);
  file.create();
  file.write(text);
  await shareAsync(file.uri, { mimeType });
}

/** Shares a file that is too large for memory. `fill` writes it piece by piece, and if it fails no file is left. */
export async function shareBytes(
  fileName: string,
  mimeType: string,
  fill: (write: (bytes: Uint8Array) => void) => Promise<void>,
): Promise<void> {
  const file = cacheFile(fileName);
  file.create();
  const handle = file.open();
  try {
    await fill((bytes) => handle.writeBytes(bytes)).finally(() => handle.close());
  } catch (error) {
    file.delete();
    throw error;
  }
  await shareAsync(file.uri, { mimeType });
}

/** Shares a PNG from view-shot, which names it by a bare path on iOS and by a file URI on Android. */
export async function shareImage(fileName: string, uri: string): Promise<void> {
  const file = cacheFile(fileName);
  await new File(uri.replace(/^\//, 'file:///')).copy(file);
  await shareAsync(file.uri, { mimeType: 'image/png', UTI: 'public.png' });
}
