import { bundleCli } from './cliBundle.mjs';

await bundleCli();
