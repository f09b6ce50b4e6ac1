import { navLogOf, type NavLog } from '@efb/shared/domain/flight/navLog';
import { unpackSection } from '@efb/shared/domain/flight/planParts';
import { matchProfileToPlan } from '@efb/shared/domain/profiles/planMatch';
import { builtInProfile } from '@efb/shared/fleet/fleet';
import type { AircraftProfile } from '@efb/shared/records/aircraftProfile';
import type { Flight } from '@efb/shared/records/flight';
import type { PlanPart, PlanSection, PlanSections } from '@efb/shared/records/plan';
import { rememberLast } from '../lib/rememberLast';
import type { Tables } from '../services/records/recordStore';
import { currentTables, ofFlight, useRecords, userOf } from './records';

const partsOf = rememberLast(ofFlight<PlanPart>);

/** Another device's import arrives a collection at a time, and shows only once it is whole. */
export function currentFlightOf(tables: Tables): Flight | undefined {
  const flight = tables.flights.get(userOf(tables).currentFlightId ?? '');
  return flight && partsOf(tables.planParts, flight.id).length === flight.partCount ? flight : undefined;
}

export function useCurrentFlight(): Flight | undefined {
  return useRecords(({ tables }) => currentFlightOf(tables));
}

export function useIsFlying(): boolean {
  return useRecords(({ tables }) => currentFlightOf(tables)?.status === 'active');
}

const unpackedSectionsOf = rememberLast((_flightId: string): Partial<PlanSections> => ({}));

/** A plan never changes, so each section is unpacked once, when first shown. */
export function planSectionOf<Section extends PlanSection>(
  flight: Flight,
  section: Section,
): PlanSections[Section] {
  return (unpackedSectionsOf(flight.id)[section] ??= unpackSection(
    partsOf(currentTables().planParts, flight.id),
    section,
  ));
}

const standInProfileFor = rememberLast((flight: Flight) =>
  matchProfileToPlan(flight, [], flight.aircraftProfileId),
);

/** If another device deleted the flight's profile, the plan's own figures stand in. */
export function profileOf(tables: Tables, flight: Flight): AircraftProfile {
  const id = flight.aircraftProfileId;
  return tables.aircraftProfiles.get(id) ?? builtInProfile(id) ?? standInProfileFor(flight);
}

export function useProfile(flight: Flight): AircraftProfile {
  return useRecords(({ tables }) => profileOf(tables, flight));
}

const stampedNavLog = rememberLast((flight: Flight, stamps: Tables['fixStamps']) =>
  navLogOf(planSectionOf(flight, 'fixes'), ofFlight(stamps, flight.id)),
);

export function useNavLog(flight: Flight): NavLog {
  return stampedNavLog(
    flight,
    useRecords(({ tables }) => tables.fixStamps),
  );
}
