/** Causes are followed this far, which also ends a cycle. */
const MAX_CAUSES = 3;

const PRIVATE_PARTS: readonly [RegExp, string][] = [
  // A failed query quotes its values, which can be a whole track.
  [/\s*params:[^]*/, ''],
  [/\?\S*=\S*/g, '?…'],
  [/\S+@\S+/g, '<email>'],
  // Any fraction could be a coordinate.
  [/-?\d+\.\d+/g, '<number>'],
];

function describe(error: unknown, causesLeft: number): string {
  if (!(error instanceof Error)) return `A thrown ${typeof error}`;
  const message = PRIVATE_PARTS.reduce((text, [part, mask]) => text.replace(part, mask), error.message);
  return error.cause && causesLeft > 0 ? `${message} (${describe(error.cause, causesLeft - 1)})` : message;
}

/** A copy of an error that says what failed and in which function, but not where the rider was or who they are. */
export function scrubError(error: unknown): Error {
  const scrubbed = new Error(describe(error, MAX_CAUSES));
  if (!(error instanceof Error)) return scrubbed;
  // A stack begins with the message.
  const frames = error.stack?.replace(error.message, '').match(/^\s+at .*$/gm) ?? [];
  scrubbed.name = error.name;
  scrubbed.stack = [String(scrubbed), ...frames].join('\n');
  return scrubbed;
}
