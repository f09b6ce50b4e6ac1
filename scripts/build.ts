import { parseArgs } from 'node:util';
import { buildBridge, buildFunction, exportApp } from './lib/builds';
import { runScript } from './lib/cli';
import { writeGeneratedFiles } from './lib/generatedFiles';

runScript(async () => {
  const { production } = parseArgs({ options: { production: { type: 'boolean' } } }).values;
  const settings = { EFB_BACKEND: production ? 'production' : 'emulators' };
  writeGeneratedFiles();
  await exportApp(['web'], 'dist/web', settings);
  await exportApp(['ios', 'android'], 'dist/native', settings);
  await Promise.all([buildFunction(), buildBridge()]);
  console.log(`Built for ${settings.EFB_BACKEND}: dist/web, dist/native, dist/function and dist/bridge.`);
});
