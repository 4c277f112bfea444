// `npm run analyze`. Bundling takes a fraction of a second, so it is done every time and the code is never stale.
import { bundleCli } from './cliBundle.mjs';

const bundle = await bundleCli();
// npm runs scripts in the package's root, but paths were typed where the user is.
process.chdir(process.env.INIT_CWD ?? '.');
process.argv.splice(2, 0, 'analyze');
await import(bundle.href);
