import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { firestoreIndexesSource } from '../rules/firestoreIndexes';
import { firestoreRulesSource } from '../rules/firestoreRules';
import { FLEET_INDEX, fleetIndexSource } from './fleetIndex';

export function outdatedFiles(): [path: string, source: string][] {
  const sources = {
    'firestore.rules': firestoreRulesSource(),
    'firestore.indexes.json': firestoreIndexesSource(),
    [FLEET_INDEX]: fleetIndexSource(),
  };
  return Object.entries(sources).filter(
    ([path, source]) => !existsSync(path) || readFileSync(path, 'utf8') !== source,
  );
}

export function writeGeneratedFiles(): void {
  for (const [path, source] of outdatedFiles()) writeFileSync(path, source);
}
