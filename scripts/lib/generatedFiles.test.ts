import { expect, test } from 'vitest';
import { outdatedFiles } from './generatedFiles';

test('the rules, indexes and fleet index match their sources (else run `npm run generate`)', () => {
  expect(outdatedFiles().map(([path]) => path)).toEqual([]);
});
