import { readFileSync, readdirSync } from 'node:fs';

/** Real replies of the outside services. They belong to others, so they live outside the repository. */
const SAMPLES = '../shared/samples';

export const sampleText = (path: string) => readFileSync(`${SAMPLES}/${path}`, 'utf8');
export const sampleJson = (path: string) => JSON.parse(sampleText(path));
export const samplePaths = (folder: string, pattern: RegExp) =>
  readdirSync(`${SAMPLES}/${folder}`)
    .filter((name) => pattern.test(name))
    .map((name) => `${folder}/${name}`);
export const PLAN_SAMPLES = samplePaths('simbrief', /^[A-Z].*\.json$/);
