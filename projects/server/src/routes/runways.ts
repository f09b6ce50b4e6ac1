import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { Runway } from '@efb/shared/records/plan';
import type { Route } from './route';

type RunwayTable = Record<string, Runway[]>;

let table: RunwayTable | undefined;

export const runways: Route<'runways'> = async ({ icao }) => {
  // The build writes the table beside the bundle.
  table ??= JSON.parse(readFileSync(join(__dirname, 'runways.json'), 'utf8')) as RunwayTable;
  return { runways: table[icao] ?? [] };
};
