import { seedRuns } from './seedRuns';
import { usePreview, type PreviewState } from './store';

/** How browser tests reach the preview. */
interface PreviewHook {
  choose(choices: Partial<Pick<PreviewState, 'source' | 'speed'>>): void;
  seedRuns: typeof seedRuns;
}

declare global {
  var ridePreview: PreviewHook;
}

globalThis.ridePreview = { choose: (choices) => usePreview.setState(choices), seedRuns };
