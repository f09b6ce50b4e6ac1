import { findBreaches } from '@efb/shared/domain/loadsheet/breaches';
import { lockedEdition, oldestFirst, preliminarySheet } from '@efb/shared/domain/loadsheet/editions';
import { workOutLoad } from '@efb/shared/domain/loadsheet/figures';
import { loadFromPlan } from '@efb/shared/domain/loadsheet/load';
import type { AircraftProfile } from '@efb/shared/records/aircraftProfile';
import type { Flight } from '@efb/shared/records/flight';
import type { Load, LoadDraft } from '@efb/shared/records/loadDraft';
import type { LoadFigures, Loadsheet } from '@efb/shared/records/loadsheet';
import isEqual from 'fast-deep-equal';
import { nowInstant } from '../lib/clock';
import { newId } from '../lib/newId';
import { rememberLast } from '../lib/rememberLast';
import type { Tables } from '../services/records/recordStore';
import { profileOf, useProfile } from './currentFlight';
import { createPilotStore } from './pilotStore';
import { currentTables, ofFlight, putRecord, updateUser, useTable } from './records';

const MAX_UNDO_STEPS = 100;

export interface LoadState {
  /** The final sheet in force, else the draft worked out. */
  figures: LoadFigures;
  locked?: Loadsheet;
  /** Oldest first. */
  editions: Loadsheet[];
}

const editionsOf = rememberLast((table: Tables['loadsheets'], flightId: string) =>
  oldestFirst(ofFlight(table, flightId)),
);

const loadStateOf = rememberLast(
  (
    flight: Flight,
    profile: AircraftProfile,
    draft: LoadDraft | undefined,
    editions: Loadsheet[],
  ): LoadState => {
    const locked = lockedEdition(editions.at(-1), draft);
    return {
      editions,
      locked,
      figures: locked ?? workOutLoad(flight, profile, draft?.load ?? loadFromPlan(flight, false)),
    };
  },
);

export function useEditions(flight: Flight): Loadsheet[] {
  return editionsOf(useTable('loadsheets'), flight.id);
}

export function useLoadState(flight: Flight): LoadState {
  const profile = useProfile(flight);
  return loadStateOf(flight, profile, useTable('loadDrafts').get(flight.id), useEditions(flight));
}

function currentLoadState(flight: Flight): LoadState {
  const tables = currentTables();
  return loadStateOf(
    flight,
    profileOf(tables, flight),
    tables.loadDrafts.get(flight.id),
    editionsOf(tables.loadsheets, flight.id),
  );
}

const useUndo = createPilotStore<{ flightId?: string; steps: { load: Load; burst?: symbol }[] }>({
  steps: [],
});

export function useCanUndo(flight: Flight): boolean {
  return useUndo(({ flightId, steps }) => flightId === flight.id && steps.length > 0);
}

function saveLoad(flight: Flight, load: Load): void {
  const draft = currentTables().loadDrafts.get(flight.id);
  putRecord('loadDrafts', { ...draft, id: flight.id, flightId: flight.id, load });
  if (load.matchPlanTaxi !== (draft?.load.matchPlanTaxi ?? false))
    updateUser({ matchPlanTaxi: load.matchPlanTaxi });
}

export type LoadEdit = (figures: LoadFigures) => Load;

/**
 * Edits that share a `burst` are the keystrokes of one entry. Each starts from the load before the first,
 * so that a half-typed figure leaves no trace, and they undo as one.
 */
export function editLoad(flight: Flight, edit: LoadEdit, burst?: symbol): void {
  const { figures, locked } = currentLoadState(flight);
  if (locked) return;
  const undo = useUndo.getState();
  const steps = undo.flightId === flight.id ? undo.steps.slice(-MAX_UNDO_STEPS) : [];
  const burstStart = burst && steps.at(-1)?.burst === burst ? steps.pop() : undefined;
  const before = burstStart ? workOutLoad(flight, figures.profile, burstStart.load) : figures;
  const load = edit(before);
  if (!isEqual(load, before.load)) steps.push({ load: before.load, burst });
  useUndo.setState({ flightId: flight.id, steps });
  saveLoad(flight, load);
}

export function forgetLoadEdits(): void {
  useUndo.setState({ steps: [] });
}

export function undoLoadEdit(flight: Flight): void {
  const steps = [...useUndo.getState().steps];
  const last = steps.pop();
  useUndo.setState({ steps });
  if (last) saveLoad(flight, last.load);
}

/** Returns false, and stores nothing, while a limit is breached. */
export function finalise(flight: Flight): boolean {
  const { figures, locked, editions } = currentLoadState(flight);
  if (locked || findBreaches(flight, figures, 'kg').length > 0) return false;
  const sheet = preliminarySheet(flight, figures, editions.at(-1), nowInstant());
  putRecord('loadsheets', { ...sheet, id: newId(), flightId: flight.id, state: 'final' });
  return true;
}

/** Opens the next edition from `edition`'s load, or drops that draft and returns to `edition`. */
export function setLastMinuteChange(edition: Loadsheet, isOpen: boolean): void {
  const { id, flightId, load } = edition;
  forgetLoadEdits();
  putRecord('loadDrafts', { id: flightId, flightId, load, amendsLoadsheetId: isOpen ? id : undefined });
}
