import { randomLcg, randomNormal } from 'd3-random';

/** Each part draws from its own stream, so that changing one part leaves the others as they were. */
const STREAMS = ['day', 'ride', 'mount', 'body', 'timing', 'motion', 'gps', 'barometer'] as const;

export interface Random {
  between(low: number, high: number): number;
  normal(): number;
}

export function randomStream(seed: number, stream: (typeof STREAMS)[number]): Random {
  // Neighbouring seeds of a linear generator give related numbers, so they are scrambled first.
  const mixed = Math.imul(seed * STREAMS.length + STREAMS.indexOf(stream) + 1, 0x9e3779b1);
  const source = randomLcg(Math.imul(mixed ^ (mixed >>> 15), 0x85ebca6b) >>> 0);
  return { between: (low, high) => low + (high - low) * source(), normal: randomNormal.source(source)() };
}

/** Noise of unit deviation that forgets its past over about `memorySteps` calls. */
export function wander(random: Random, memorySteps: number): () => number {
  const kept = Math.exp(-1 / memorySteps);
  const fresh = Math.sqrt(1 - kept * kept);
  let value = random.normal();
  return () => (value = kept * value + fresh * random.normal());
}
