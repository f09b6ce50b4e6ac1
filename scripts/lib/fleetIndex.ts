import { readdirSync } from 'node:fs';
import { basename } from 'node:path';

const FLEET_FOLDER = 'projects/shared/src/fleet';
export const FLEET_INDEX = `${FLEET_FOLDER}/typeFiles.ts`;

/** Metro, esbuild and Node share no way to import a whole folder, so the imports are written out. */
export function fleetIndexSource(): string {
  const ids = readdirSync(`${FLEET_FOLDER}/types`)
    .map((file) => basename(file, '.json'))
    .sort();
  return [
    '// Written by `npm run generate` from the files in ./types.',
    ...ids.map((id) => `import ${id} from './types/${id}.json';`),
    '',
    'export const TYPE_FILES: unknown[] = [',
    ...ids.map((id) => `  ${id},`),
    '];',
    '',
  ].join('\n');
}
