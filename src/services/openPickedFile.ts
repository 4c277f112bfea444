import type { SeekableFile } from '@ski/ride-files';
import type { DocumentPickerAsset } from 'expo-document-picker';
import { File, FileMode } from 'expo-file-system';

export function openPickedFile({ uri }: DocumentPickerAsset): SeekableFile & { discard(): void } {
  const file = new File(uri);
  return {
    sizeBytes: file.size,
    // Opened for each read, so that hundreds of picked files never hold a handle each.
    async readAt(offset, length) {
      const handle = file.open(FileMode.ReadOnly);
      try {
        handle.offset = offset;
        return handle.readBytes(length);
      } finally {
        handle.close();
      }
    },
    discard() {
      if (file.exists) file.delete();
    },
  };
}
