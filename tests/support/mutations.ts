import fc from 'fast-check';

const JUNK = [
  null,
  {},
  [],
  '',
  ' ',
  false,
  true,
  -1,
  0,
  1e308,
  '1e999',
  '-5',
  '0',
  'NaN',
  'twelve',
  '<b>&"{',
  [[]],
  [{}],
  { 0: 'x' },
  '9'.repeat(400),
];

function pathsIn(value: unknown): string[][] {
  if (typeof value !== 'object' || value === null) return [];
  return Object.entries(value).flatMap(([key, inner]) => [
    [key],
    ...pathsIn(inner).map((path) => [key, ...path]),
  ]);
}

/** The JSON with a few values removed, or replaced by ones of the wrong kind. */
export function mutatedJson(json: string) {
  const change = fc.tuple(fc.constantFrom(...pathsIn(JSON.parse(json))), fc.constantFrom(undefined, ...JUNK));
  return fc.array(fc.noBias(change), { minLength: 1, maxLength: 4 }).map((changes) => {
    const root = JSON.parse(json);
    for (const [path, junk] of changes) {
      const parent = path.slice(0, -1).reduce((node, key) => node?.[key], root);
      if (typeof parent === 'object' && parent !== null) parent[path.at(-1)!] = structuredClone(junk);
    }
    return JSON.stringify(root);
  });
}

/** The text with a few stretches cut out or overwritten. */
export function mutatedText(text: string) {
  const splice = fc.tuple(
    fc.nat(text.length),
    fc.constantFrom(0, 1, 1, 3, text.length),
    fc.string({ unit: fc.constantFrom(...'09 {}/M-.,\n"<'), maxLength: 3 }),
  );
  return fc
    .array(fc.noBias(splice), { minLength: 1, maxLength: 3 })
    .map((splices) =>
      splices.reduce(
        (mutated, [at, cut, added]) => mutated.slice(0, at) + added + mutated.slice(at + cut),
        text,
      ),
    );
}

export function hasOnlyFiniteNumbers(value: unknown): boolean {
  if (typeof value === 'object' && value !== null) return Object.values(value).every(hasOnlyFiniteNumbers);
  return typeof value !== 'number' || Number.isFinite(value);
}

/** Checks a property on a fixed, seeded set of cases. */
export function forAll<Case>(cases: fc.Arbitrary<Case>, numRuns: number, check: (value: Case) => void) {
  fc.assert(
    fc.property(cases, (value) => void check(value)),
    { numRuns, seed: Number(process.env.SEED ?? 517) },
  );
}
