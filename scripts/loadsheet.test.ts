import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { afterAll, expect, test } from 'vitest';
import { replyWith } from '../tests/support/examples';

const folder = mkdtempSync(`${tmpdir()}/loadsheet-`);
afterAll(() => rmSync(folder, { recursive: true }));

function run(plan: string, ...options: string[]) {
  writeFileSync(`${folder}/plan.json`, plan);
  return spawnSync(
    process.execPath,
    ['--import', 'tsx', 'scripts/loadsheet.ts', `${folder}/plan.json`, ...options],
    { encoding: 'utf8' },
  );
}

test('it prints the airline sheet, also from a file with a byte-order mark', () => {
  expect(run(`\uFEFF${replyWith()}`, '--match-plan').stdout).toMatch(
    /TAKE OFF WEIGHT ACTUAL\s+65125 .*SIMULATION ONLY/s,
  );
});

test('--json lists what blocks Finalise, and still exits 0', () => {
  const { status, stdout } = run(
    replyWith(),
    '--json',
    '--pax',
    '170',
    '--cargo',
    '8,000',
    '--fuel',
    '7000',
    '--target-cg',
    '33',
  );
  expect(status).toBe(0);
  expect(JSON.parse(stdout)).toMatchObject({
    loadsheet: { zfwKg: 64_780, underloadKg: -480, zfwCgPctMac: expect.closeTo(33, 1) },
    breaches: [{ cure: 'Offload 480 kg of freight' }],
  });
});

test('an unreadable plan or option exits 1 with the app’s message', () => {
  expect(run('<html>')).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('Plan could not be read'),
  });
  expect(run(replyWith(), '--fuel', '99999')).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('tank capacity'),
  });
});
