import { buildLocalWeb } from './lib/builds';
import { runScript } from './lib/cli';

runScript(buildLocalWeb);
