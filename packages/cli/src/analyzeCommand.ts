import { writeFile } from 'node:fs/promises';
import { ExportError } from '@ski/openskimap';
import { analyzeAsDay, analyzeAsOneRun } from './analyzeSamples';
import { describeFailure } from './failure';
import { jsonReport } from './jsonReport';
import { readMountains } from './mountains';
import { createFilePlot, plotToSvg, type FilePlot } from './plot/runPlot';
import { createProgress } from './progress';
import { streamSamples } from './streamSamples';
import { tableReport } from './tableReport';

interface AnalyzeOptions {
  json?: boolean;
  singleRun?: boolean;
  plot?: string;
  mountains?: string;
}

/** A bad file gets one line and sets the exit status. It does not stop the files after it. */
async function reportingFailure(file: string, work: () => Promise<void>): Promise<void> {
  try {
    await work();
  } catch (error) {
    console.error(`${file}: ${describeFailure(error)}`);
    process.exitCode = 1;
  }
}

function exitOnBadExport(error: unknown): never {
  if (!(error instanceof ExportError)) throw error;
  console.error(error.message);
  process.exit(1);
}

export async function analyzeCommand(files: string[], options: AnalyzeOptions): Promise<void> {
  const analyze = options.singleRun ? analyzeAsOneRun : analyzeAsDay;
  const report = options.json ? jsonReport : tableReport;
  const plotPath = options.plot;
  const plots: FilePlot[] = [];
  const mountains = options.mountains ? await readMountains(options.mountains).catch(exitOnBadExport) : null;

  for (const file of files) {
    await reportingFailure(file, async () => {
      const progress = createProgress(file, process.stderr);
      const plot = plotPath ? createFilePlot(file) : null;
      const found = await analyze(streamSamples(file, progress.update), plot?.addRun, mountains?.index).finally(
        progress.clear,
      );
      console.log(report(file, mountains ? { ...found, runs: found.runs.map(mountains.withResort) } : found));
      if (plot) plots.push(plot);
    });
  }
  if (plotPath && plots.length > 0) await reportingFailure(plotPath, () => writeFile(plotPath, plotToSvg(plots)));
}
