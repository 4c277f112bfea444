import { analyzeAsDay, analyzeAsOneRun } from './analyzeSamples';
import { describeFailure } from './failure';
import { jsonReport } from './jsonReport';
import { createProgress } from './progress';
import { streamSamples } from './streamSamples';
import { tableReport } from './tableReport';

export interface AnalyzeOptions {
  json?: boolean;
  singleRun?: boolean;
}

export async function analyzeCommand(files: string[], options: AnalyzeOptions): Promise<boolean> {
  const analyze = options.singleRun ? analyzeAsOneRun : analyzeAsDay;
  const report = options.json ? jsonReport : tableReport;
  let isAllWell = true;
  for (const file of files) {
    const progress = createProgress(file, process.stderr);
    try {
      console.log(report(file, await analyze(streamSamples(file, progress.update)).finally(progress.clear)));
    } catch (error) {
      console.error(`${file}: ${describeFailure(error)}`);
      isAllWell = false;
    }
  }
  return isAllWell;
}
