// `npm test`. Both suites run even when the first fails, so that one pass shows every failure.
import { exitWith, installWhatIsMissing, runNpm } from './npm.mjs';

installWhatIsMissing();
const failed = ['test:node', 'test:app'].filter((script) => !runNpm(['run', script]));
if (failed.length > 0) exitWith(`Failed: ${failed.map((script) => `npm run ${script}`).join(' and ')}`);
