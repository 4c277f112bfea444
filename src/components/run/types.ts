import type { RunAnalysis, WindowAnalysis } from '@ski/engine';
import type { RunWithDetail } from '../../db/runs';
import type { TurnSelection } from './turnSelection';

/** What the parts of Run Detail draw from. */
export interface RunViewProps {
  run: RunWithDetail;
  analysis: RunAnalysis;
  selection: TurnSelection;
}

/** For the parts that only a run with a G-Rank has. */
export interface WindowViewProps extends RunViewProps {
  best: WindowAnalysis;
}
