import { joinSamples, type RideSamples } from '@ski/engine';
import { checkFileSize, findRides, MAX_RIDE_FILE_BYTES, RideFileError } from '@ski/ride-files';
import { t } from 'i18next';
import { refusalText } from '../i18n/refusalText';
import { pickFiles, type PickedFile } from '../services/pickFiles';
import { lengthMs } from './movedSamples';
import { usePreview } from './store';

/** Longer than any day's recording. A longer file has a wrong timestamp or several trips. */
const MAX_HOURS = 48;

/** Of an archive, the first ride. */
async function readSamples(file: PickedFile): Promise<RideSamples> {
  checkFileSize(file.sizeBytes, MAX_RIDE_FILE_BYTES);
  const parts: RideSamples[] = [];
  for await (const finding of findRides(file)) {
    if (finding.kind === 'refused') throw finding.error;
    if (finding.kind === 'ride') for await (const piece of finding.pieces) parts.push(piece);
    break;
  }
  return joinSamples(parts);
}

/** Lets the user choose a file to replay. Returns why it cannot be, and then leaves the source as it was. */
export async function pickRideFile(): Promise<string | null> {
  const [file] = await pickFiles({ multiple: false });
  if (!file) return null;
  const problem = (cause: string): string => `${file.name}: ${cause}`;
  try {
    const samples = await readSamples(file);
    if (samples.fixes.length === 0) return problem(t('preview.file.noFixes'));
    if (lengthMs(samples) > MAX_HOURS * 3_600_000) return problem(t('preview.file.tooLong', { hours: MAX_HOURS }));
    usePreview.setState({ source: { kind: 'file', name: file.name, samples } });
    return null;
  } catch (error) {
    return problem(
      error instanceof RideFileError ? refusalText(t, error.code, error.line) : t('preview.file.unreadable'),
    );
  }
}
