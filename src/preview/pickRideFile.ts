import { checkFileSize, MAX_RIDE_FILE_BYTES, readRideFile, RideFileError } from '@ski/ride-files';
import { getDocumentAsync } from 'expo-document-picker';
import { t } from 'i18next';
import { lengthMs } from './movedSamples';
import { usePreview } from './store';

/** Longer than any day's recording. A longer file has a wrong timestamp or several trips. */
const MAX_HOURS = 48;

/** Lets the user choose a file to replay. Returns why it cannot be, and then leaves the source as it was. */
export async function pickRideFile(): Promise<string | null> {
  const file = (await getDocumentAsync({ base64: false })).assets?.[0].file;
  if (!file) return null;
  try {
    checkFileSize(file.size, MAX_RIDE_FILE_BYTES);
    const samples = readRideFile(await file.text());
    if (samples.fixes.length === 0) throw new RideFileError(t('preview.file.noFixes'));
    if (lengthMs(samples) > MAX_HOURS * 3_600_000) {
      throw new RideFileError(t('preview.file.tooLong', { hours: MAX_HOURS }));
    }
    usePreview.setState({ source: { kind: 'file', name: file.name, samples } });
    return null;
  } catch (error) {
    return `${file.name}: ${error instanceof RideFileError ? error.message : t('preview.file.unreadable')}`;
  }
}
