// The import lives here and not in its screen, so that it goes on while the rider looks at other screens.
import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';
import { appDatabase } from '../db/appDatabase';
import { reportError } from '../device/crashReports';
import { importFiles, type Importer, type ImportOptions } from '../services/import/importFiles';
import type { Outcome } from '../services/import/outcomes';
import { pickFiles, type PickedFile } from '../services/pickFiles';
import { useSettings } from '../stores/settings';
import { applySettings } from './backup';

interface ImportState {
  files: PickedFile[];
  /** Null unless an import is running. */
  progress: { percent: number; fileIndex: number } | null;
  /** Of the last import, once it has ended. */
  outcomes: Outcome[];
  wasCancelled: boolean;
}

export const useImport = create<ImportState>(() => ({ files: [], progress: null, outcomes: [], wasCancelled: false }));

const importer: Importer = {
  database: appDatabase,
  newId: randomUUID,
  rider: useSettings.getState,
  applySettings,
  reportError,
};
let running = new AbortController();

export function canBeAddedAnyway(outcome: Outcome): outcome is Outcome & { kind: 'skipped' } {
  return outcome.kind === 'skipped' && outcome.cause === 'otherSport';
}

function showProgress(share: number, fileIndex: number): void {
  const [percent, shown] = [Math.floor(100 * share), useImport.getState().progress];
  if (percent !== shown?.percent || fileIndex !== shown.fileIndex)
    useImport.setState({ progress: { percent, fileIndex } });
}

async function run(files: PickedFile[], earlier: Outcome[], insistOn?: ImportOptions['insistOn']): Promise<void> {
  const { signal } = (running = new AbortController());
  const outcomes = [...earlier];
  useImport.setState({ files, outcomes: [], progress: { percent: 0, fileIndex: insistOn?.fileIndex ?? 0 } });
  try {
    await importFiles(importer, files, {
      signal,
      insistOn,
      onProgress: showProgress,
      onOutcome: (each) => outcomes.push(each),
    });
  } finally {
    useImport.setState({ progress: null, outcomes, wasCancelled: signal.aborted });
  }
  // The picker's copies show where the rider was, so only those that may be read again are kept.
  const kept = new Set(outcomes.filter(canBeAddedAnyway).map(({ fileIndex }) => files[fileIndex]));
  for (const file of files) if (!kept.has(file)) file.discard();
}

export async function pickAndImport(): Promise<void> {
  const files = await pickFiles({ multiple: true });
  const before = useImport.getState();
  if (files.length === 0 || before.progress) return;
  for (const file of before.files) file.discard();
  await run(files, []);
}

export async function addAnyway(skipped: Outcome & { kind: 'skipped' }): Promise<void> {
  const { files, outcomes, progress } = useImport.getState();
  if (progress) return;
  const others = outcomes.filter((outcome) => outcome !== skipped);
  await run(files, others, skipped);
}

export function cancelImport(): void {
  running.abort();
}
