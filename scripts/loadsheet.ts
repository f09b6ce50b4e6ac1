import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { findBreaches } from '@efb/shared/domain/loadsheet/breaches';
import { findCautions } from '@efb/shared/domain/loadsheet/cautions';
import { findCure } from '@efb/shared/domain/loadsheet/cures';
import { preliminarySheet } from '@efb/shared/domain/loadsheet/editions';
import { CG_RULE, entryRules, withCargoKg } from '@efb/shared/domain/loadsheet/edits';
import { workOutLoad } from '@efb/shared/domain/loadsheet/figures';
import { loadFromPlan } from '@efb/shared/domain/loadsheet/load';
import { airlineSheetText } from '@efb/shared/domain/loadsheet/sheetText';
import { matchProfileToPlan } from '@efb/shared/domain/profiles/planMatch';
import { readPlan } from '@efb/shared/domain/simbrief/readPlan';
import { readNumber, type NumberRule } from '@efb/shared/domain/typedNumber';
import { runScript } from './lib/cli';

const USAGE =
  'Usage: npm run -s loadsheet -- PLAN.json [--json] [--match-plan] [--pax N] [--cargo KG] [--fuel KG] [--target-cg PCT]';

runScript(() => {
  const {
    values,
    positionals: [path, ...extra],
  } = parseArgs({
    allowPositionals: true,
    options: {
      json: { type: 'boolean' },
      'match-plan': { type: 'boolean', default: false },
      pax: { type: 'string' },
      cargo: { type: 'string' },
      fuel: { type: 'string' },
      'target-cg': { type: 'string' },
    },
  });
  if (!path || extra.length > 0) throw new Error(USAGE);
  const option = (name: 'pax' | 'cargo' | 'fuel' | 'target-cg', rule: NumberRule): number | undefined => {
    const typed = values[name] === undefined ? undefined : readNumber(values[name], rule);
    if (typed?.ok === false) throw new Error(`--${name}: ${typed.message}`);
    return typed?.value;
  };

  // npm moves to the project's root; INIT_CWD is where the command was typed.
  const plan = readPlan(new TextDecoder().decode(readFileSync(resolve(process.env.INIT_CWD ?? '.', path))));
  if (!plan.ok) throw new Error(plan.message);
  const { flight, fixes, notams } = plan.value;
  const profile = matchProfileToPlan(flight, [], 'plan');
  const rules = entryRules(profile, 'kg');
  const load = {
    ...loadFromPlan(flight, values['match-plan']),
    paxCount: option('pax', rules.pax) ?? flight.paxCount,
    fuelKg: option('fuel', rules.fuel) ?? flight.blockFuelKg,
    targetZfwCgPctMac: option('target-cg', CG_RULE),
  };
  const cargoKg = option('cargo', rules.freight);
  const now = new Date().toISOString();
  const sheet = preliminarySheet(
    flight,
    workOutLoad(flight, profile, cargoKg === undefined ? load : withCargoKg(load, cargoKg)),
    undefined,
    now,
  );

  const cautions = findCautions(flight, sheet, 'kg');
  const breaches = findBreaches(flight, sheet, 'kg').map((breach) => {
    const cure = findCure(breach, flight, sheet, 'kg');
    return { ...breach, cure: cure.ok ? cure.value.label : cure.message };
  });
  if (values.json) {
    const record = {
      ...flight,
      aircraftProfileId: profile.id,
      status: 'planned',
      distanceFlownNm: 0,
      importedAt: now,
    };
    console.log(
      JSON.stringify(
        {
          flight: record,
          fixes,
          notams,
          profile,
          loadsheet: { ...sheet, profile: undefined, cautions },
          breaches,
        },
        null,
        2,
      ),
    );
  } else {
    const findings = [
      ...breaches.map(({ message, cure }) => `BREACH: ${message}. ${cure}`),
      ...cautions.map((caution) => `CAUTION: ${caution}`),
    ];
    console.log([airlineSheetText(sheet, 'kg'), ...findings].join('\n'));
  }
});
