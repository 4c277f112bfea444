// The native halves of view-shot, the share sheet and the document picker, as their source behaves. The file system is
// Expo's own stand-in. Import this first.
import { File, Paths } from 'expo-file-system';
import { NativeModules, PixelRatio, Platform } from 'react-native';
import { standIn } from './standIn';

/** What each sheet was given, read as the receiving app would. */
export const shared: { name: string; mimeType?: string; text: string }[] = [];
/** The files that the rider will pick. */
export const toPick: { name: string; text: string }[] = [];

let fileCount = 0;

function temporaryFile(text: string) {
  const file = new File(Paths.cache, `temporary-${fileCount++}`);
  file.create();
  file.write(text);
  return file.uri;
}

Object.assign(NativeModules.RNViewShot, {
  /** The picture is its own size as text. iOS takes points and gives a bare path, and Android pixels and a URI. */
  async captureRef(viewTag: number, { format, width, height }) {
    if (typeof viewTag !== 'number') throw new Error('No view found with reactTag');
    const scale = Platform.OS === 'ios' ? PixelRatio.get() : 1;
    const uri = temporaryFile(`${format} ${width * scale} × ${height * scale}`);
    return Platform.OS === 'ios' ? uri.replace('file://', '') : uri;
  },
  releaseCapture: (uri: string) => new File(Platform.OS === 'ios' ? `file://${uri}` : uri).delete(),
});

standIn({
  ExpoSharing: {
    async shareAsync(uri: string, { mimeType }) {
      if (!uri.startsWith('file://')) throw new Error('Only local file URLs are supported');
      const file = new File(uri);
      shared.push({ name: file.name, mimeType, text: await file.text() });
    },
  },
  ExpoDocumentPicker: {
    async getDocumentAsync({ copyToCacheDirectory, multiple }) {
      const assets = toPick.splice(0, multiple ? Infinity : 1).map(({ name, text }) => ({
        name,
        uri: copyToCacheDirectory ? temporaryFile(text) : `content://documents/${name}`,
      }));
      return assets.length > 0 ? { canceled: false, assets } : { canceled: true, assets: null };
    },
  },
});
