import { type Breach, findBreaches } from '@efb/shared/domain/loadsheet/breaches';
import { entryRules } from '@efb/shared/domain/loadsheet/edits';
import type { Flight } from '@efb/shared/records/flight';
import type { WeightUnit } from '@efb/shared/records/user';
import { rememberLast } from '../lib/rememberLast';
import { editLoad, type LoadEdit, type LoadState, useLoadState } from '../stores/loadsheet';
import { useWeightUnit } from './useWeightUnit';

/** Everything that the loadsheet's parts show, and the one way in which they change it. */
export interface LoadDesk extends LoadState {
  flight: Flight;
  unit: WeightUnit;
  breaches: Breach[];
  rules: ReturnType<typeof entryRules>;
  edit: (edit: LoadEdit, burst?: symbol) => void;
}

const deskOf = rememberLast((flight: Flight, state: LoadState, unit: WeightUnit): LoadDesk => ({
  ...state,
  flight,
  unit,
  breaches: state.locked ? [] : findBreaches(flight, state.figures, unit),
  rules: entryRules(state.figures.profile, unit),
  edit: (edit, burst) => editLoad(flight, edit, burst),
}));

export function useLoadDesk(flight: Flight): LoadDesk {
  return deskOf(flight, useLoadState(flight), useWeightUnit());
}
