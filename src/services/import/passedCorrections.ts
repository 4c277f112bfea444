import type { PassedCorrection } from '../../db/mergeCopies';
import { createRunEditor } from '../../recorder/rederive/runEditor';
import type { ImportParts } from './importOuting';

/** The day is saved by now, so a correction that cannot be made does not fail the import. */
export async function makeCorrections(parts: ImportParts, corrections: readonly PassedCorrection[]): Promise<void> {
  const editor = createRunEditor(parts);
  for (const correction of corrections) {
    const { runId } = correction;
    await (correction.kind === 'trim' ? editor.trim(runId, correction.trim) : editor.dismiss(runId)).catch(
      parts.reportError,
    );
  }
}
