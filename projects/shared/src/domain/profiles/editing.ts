import type { AircraftProfile } from '../../records/aircraftProfile';
import { MAX_TITLE_CHARS } from '../../records/fields';
import { marginKg } from '../balance/weightPoints';

const EDITABLE_FIELDS = [
  'name',
  'oewKg',
  'mzfwKg',
  'mlwKg',
  'mtowKg',
  'maxFuelKg',
  'seatCount',
  'emptyCgPctMac',
  'cgFwdPct',
  'cgAftPct',
] as const;

export type EditableField = (typeof EDITABLE_FIELDS)[number];

export function duplicateProfile(profile: AircraftProfile, newId: string): AircraftProfile {
  const name = `${profile.name} copy`.slice(-MAX_TITLE_CHARS);
  return { ...profile, id: newId, name, builtIn: false, airframeKey: undefined, editedFields: undefined };
}

export type ProfileEdits = Partial<Pick<AircraftProfile, EditableField>>;

/** Notes which figures are now the pilot's own, so that the next import keeps them. */
export function applyProfileEdits(profile: AircraftProfile, edits: ProfileEdits): AircraftProfile {
  const edited = { ...profile, ...edits };
  const editedFields = EDITABLE_FIELDS.filter(
    (field) => profile.editedFields?.includes(field) || edited[field] !== profile[field],
  );
  return { ...edited, editedFields };
}

/** Figures that no aircraft could have, by the field to correct. */
export function profileErrors(profile: AircraftProfile): Partial<Record<EditableField, string>> {
  const { name, oewKg, mzfwKg, mlwKg, mtowKg, maxFuelKg, cgFwdPct, cgAftPct } = profile;
  const isBelow = (aKg: number, bKg: number): boolean => marginKg(aKg, bKg) > 0;
  const checks: [EditableField, boolean, string][] = [
    ['name', name.trim() === '', 'Enter a name'],
    ['oewKg', !isBelow(oewKg, Math.min(mzfwKg, mlwKg)), 'Must be below MZFW and MLW'],
    ['mzfwKg', isBelow(mtowKg, mzfwKg), 'Cannot be above MTOW'],
    ['mlwKg', isBelow(mtowKg, mlwKg), 'Cannot be above MTOW'],
    ['maxFuelKg', !isBelow(maxFuelKg, mtowKg), 'Must be below MTOW'],
    [
      'cgAftPct',
      cgFwdPct !== undefined && cgAftPct !== undefined && cgAftPct <= cgFwdPct,
      'Must be aft of the forward limit',
    ],
  ];
  return Object.fromEntries(
    checks.filter(([, failed]) => failed).map(([field, , message]) => [field, message]),
  );
}

export function describeOrigin({ builtIn, airframeKey }: AircraftProfile): string {
  if (builtIn) return 'Built in';
  return airframeKey ? 'Matched to a plan' : 'Your copy';
}

export function describeBalanceData({ balance }: AircraftProfile): string {
  if (!balance) return 'No balance data';
  return balance.sourced ? 'Balance data sourced' : 'Balance data estimated';
}
