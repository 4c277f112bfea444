import { pisteDuring, type RunPiste } from '@ski/engine';
import type { RunViewProps } from '../run/types';
import { endsOf } from '../run/windowRange';

export function bestPisteOf({ run, analysis: { window } }: RunViewProps): RunPiste | null {
  if (!window) return null;
  const { first, last } = endsOf(window);
  return pisteDuring(run.pistes ?? [], first.startT, last.endT);
}
