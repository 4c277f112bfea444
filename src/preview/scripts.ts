import type { Fix, RideSamples } from '@ski/engine';
import { simulateDay, simulateRide, type Rider } from '@ski/engine/simulator';
import { useSettings } from '../stores/settings';
import type { Script, Source } from './store';

export const PRESET_RUNS = { day: 6, short: 1 } as const;
/** Long enough for the last run to end by itself, and be shown, before the replay does. */
const PRESET_REST_S = 70;
const SEED_COUNT = 1e6;

/** The simulated rider is on the equipment chosen in Settings. */
export function simulatedRider(): Rider {
  const { equipment, stance } = useSettings.getState();
  return { stance: equipment === 'ski' ? 'ski' : stance };
}

export function simulateScript(script: Script): RideSamples {
  return ('segments' in script ? simulateRide(script) : simulateDay(script)).samples;
}

/** A preset is a different ride each time. */
export function rideOf(source: Source): { script: Script | null; samples: RideSamples } {
  if (source.kind === 'file') return { script: null, samples: source.samples };
  const script =
    source.kind === 'script'
      ? source.script
      : {
          seed: Math.floor(Math.random() * SEED_COUNT),
          rider: simulatedRider(),
          runs: PRESET_RUNS[source.kind],
          restS: PRESET_REST_S,
        };
  return { script, samples: simulateScript(script) };
}

export function firstFixOf(source: Source): Fix {
  if (source.kind === 'file') return source.samples.fixes[0];
  const origin = source.kind === 'script' && 'segments' in source.script ? source.script.origin : undefined;
  return simulateScript({ origin, segments: [{ kind: 'rest', durationS: 1 }] }).fixes[0];
}
