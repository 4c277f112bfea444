// Builds the `bin` of the package that npm runs this for: the whole repository, or `packages/cli` alone.
import { pathToFileURL } from 'node:url';
import { bundleCli } from './cliBundle.mjs';

await bundleCli(pathToFileURL(`${process.cwd()}/`));
