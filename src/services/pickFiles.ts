import type { SeekableFile } from '@ski/ride-files';
import { getDocumentAsync } from 'expo-document-picker';
import { openPickedFile } from './openPickedFile';

export interface PickedFile extends SeekableFile {
  name: string;
  /** Deletes the app's own copy, which the picker made. The rider's file stays. */
  discard(): void;
}

/** Opens the system's picker on files of any type, since phones know no type for `.slopes`, `.skiz` or FIT. */
export async function pickFiles({ multiple }: { multiple: boolean }): Promise<PickedFile[]> {
  const { assets } = await getDocumentAsync({ multiple, base64: false });
  return (assets ?? []).map((asset) => ({ name: asset.name, ...openPickedFile(asset) }));
}
