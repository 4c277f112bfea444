import { getSystemErrorMap } from 'node:util';
import { RideFileError } from '@ski/ride-files';

/** The cause of a failure to read or write a file, in one line. Anything else is a bug, and is thrown again. */
export function describeFailure(error: unknown): string {
  if (error instanceof RideFileError) return error.message;
  const { code, errno } = error as NodeJS.ErrnoException;
  if (code === 'EISDIR') return 'this is a directory, not a file';
  const systemError = errno === undefined ? undefined : getSystemErrorMap().get(errno);
  if (!systemError) throw error;
  return systemError[1];
}
