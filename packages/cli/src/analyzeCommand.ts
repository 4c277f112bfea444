import { writeFile } from 'node:fs/promises';
import { ExportError } from '@ski/openskimap';
import { RideFileError, type Finding } from '@ski/ride-files';
import { analyzeAsDay, analyzeAsOneRun } from './analyzeSamples';
import { describeFailure } from './failure';
import { jsonReport } from './jsonReport';
import { readMountains } from './mountains';
import { createFilePlot, plotToSvg, type FilePlot } from './plot/runPlot';
import { createProgress, type Progress } from './progress';
import { ridesInFile } from './ridesInFile';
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

  async function reportRide(name: string, finding: Finding, progress: Progress): Promise<void> {
    progress.clear();
    if (finding.kind === 'refused') throw finding.error;
    if (finding.kind === 'backup')
      throw new RideFileError('unknownKind', 'it is a backup, which only the app restores');
    const plot = plotPath ? createFilePlot(name) : null;
    const known = { mountain: mountains?.index, corrections: finding.facts.corrections };
    const found = await analyze(finding.pieces, plot?.addRun, known).finally(progress.clear);
    console.log(report(name, mountains ? { ...found, runs: found.runs.map(mountains.withResort) } : found));
    if (plot) plots.push(plot);
  }

  for (const file of files) {
    await reportingFailure(file, async () => {
      const progress = createProgress(file, process.stderr);
      for await (const finding of ridesInFile(file, progress.update)) {
        const name = finding.path === '' ? file : `${file}/${finding.path}`;
        await reportingFailure(name, () => reportRide(name, finding, progress));
      }
    });
  }
  if (plotPath && plots.length > 0) await reportingFailure(plotPath, () => writeFile(plotPath, plotToSvg(plots)));
}
