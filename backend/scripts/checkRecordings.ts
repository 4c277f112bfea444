// Puts every run in folders of ride logs and GPX files through the server's upload checks. Fails if one is rejected.
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { runUploadSchema } from '@ski/contract';
import { analyzeRide, type ScoredRun } from '@ski/engine';
import { readRideFile, RideFileError } from '@ski/ride-files';
import { fromCallersFolder } from '../src/paths';
import { newUpload } from '../src/services/newUpload';
import { checkRun, OVERLAP } from '../src/services/runChecks/checkRun';

const files: string[] = process.argv
  .slice(2)
  .map(fromCallersFolder)
  .flatMap((folder) => readdirSync(folder).map((name) => join(folder, name)))
  .filter((file) => /\.(csv|gpx)$/i.test(file));

function runsIn(file: string): ScoredRun[] {
  try {
    return analyzeRide(readRideFile(readFileSync(file, 'utf8'))).runs;
  } catch (error) {
    if (!(error instanceof RideFileError)) throw error;
    console.log(`${file} is skipped: ${error.message}`);
    return [];
  }
}

let runCount = 0;
let rejectedCount = 0;
for (const file of files) {
  const runs = runsIn(file);
  for (const [i, run] of runs.entries()) {
    const asReceived = runUploadSchema.parse(JSON.parse(JSON.stringify(newUpload(run))));
    const overlaps = i > 0 && run.startedAt < runs[i - 1].endedAt;
    const rejection = checkRun(asReceived, Date.now()) ?? (overlaps ? OVERLAP : null);
    runCount++;
    if (!rejection) continue;
    rejectedCount++;
    console.log(`${file}, run ${i + 1}: ${rejection.reason}. ${rejection.detail}`);
  }
}
console.log(`${files.length} recordings, ${runCount} runs, ${rejectedCount} rejected.`);
if (runCount === 0 || rejectedCount > 0) process.exitCode = 1;
