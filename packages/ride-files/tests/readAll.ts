import { joinSamples } from '@ski/engine';
import { strToU8 } from 'fflate';
import { fileInMemory, findRides } from '../src';

/** Each finding of a file, with a ride's samples joined and a refusal's code and message. */
export async function readAll(file: string | Uint8Array) {
  const all = [];
  for await (const finding of findRides(fileInMemory(typeof file === 'string' ? strToU8(file) : file))) {
    const parts = [];
    if (finding.kind === 'ride') for await (const piece of finding.pieces) parts.push(piece);
    const error = finding.kind === 'refused' ? finding.error : null;
    const facts = finding.kind === 'ride' ? finding.facts : null;
    all.push({ path: finding.path, facts, code: error?.code, message: error?.message, samples: joinSamples(parts) });
  }
  return all;
}

export const readOne = async (file: string | Uint8Array) => (await readAll(file))[0];
