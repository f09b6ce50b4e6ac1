import { withoutSimulatorCg } from '@efb/shared/domain/loadsheet/edits';
import { releasePlacement } from '@efb/shared/domain/loadsheet/load';
import { ascendingBy } from '@efb/shared/domain/order';
import { FLEET } from '@efb/shared/fleet/fleet';
import type { RecordChange } from '@efb/shared/recordKinds';
import type { AircraftProfile } from '@efb/shared/records/aircraftProfile';
import type { Flight } from '@efb/shared/records/flight';
import { useMemo } from 'react';
import { forgetLoadEdits } from './loadsheet';
import { currentTables, saveChanges, useTable } from './records';

/** The pilot's copies, then the built-in types. */
export function useAllProfiles(): AircraftProfile[] {
  const copies = useTable('aircraftProfiles');
  return useMemo(() => [...[...copies.values()].sort(ascendingBy(({ name }) => name)), ...FLEET], [copies]);
}

/** Zones, holds and a CG that were set for one aircraft mean nothing on another, so they are released. */
export function pickProfile(flight: Flight, profile: AircraftProfile): void {
  const draft = currentTables().loadDrafts.get(flight.id);
  const changes: RecordChange[] = [{ kind: 'flights', put: { ...flight, aircraftProfileId: profile.id } }];
  if (draft)
    changes.push({
      kind: 'loadDrafts',
      put: { ...draft, load: withoutSimulatorCg(releasePlacement(draft.load)) },
    });
  forgetLoadEdits();
  saveChanges(changes);
}
