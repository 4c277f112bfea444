import type { SeekableFile } from '@ski/ride-files';
import type { DocumentPickerAsset } from 'expo-document-picker';

export function openPickedFile({ file, uri }: DocumentPickerAsset): SeekableFile & { discard(): void } {
  const blob = file ?? new Blob();
  return {
    sizeBytes: blob.size,
    readAt: async (offset, length) => new Uint8Array(await blob.slice(offset, offset + length).arrayBuffer()),
    discard: () => URL.revokeObjectURL(uri),
  };
}
