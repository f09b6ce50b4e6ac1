import type { AircraftProfile } from '../../records/aircraftProfile';
import type { Plan } from '../../records/plan';
import { STANDARD_TAXI_KG } from '../loadsheet/figures';

export interface ManualEntry {
  callsign?: string;
  originIcao: string;
  destIcao: string;
  tripKg?: number;
  blockFuelKg?: number;
}

export function manualPlan(
  { callsign, originIcao, destIcao, tripKg, blockFuelKg }: ManualEntry,
  profile: AircraftProfile,
): Plan {
  return {
    flight: {
      source: 'manual',
      callsign: callsign ?? '',
      originIcao,
      originIata: originIcao,
      destIcao,
      destIata: destIcao,
      route: '',
      blockFuelKg: blockFuelKg ?? (tripKg ?? 0) + STANDARD_TAXI_KG,
      plannedZfwKg: profile.oewKg,
      paxCount: 0,
      cargoKg: 0,
      releaseInfo: '',
      ofpText: '',
      airports: [
        { role: 'departure', icao: originIcao, notamCount: 0 },
        { role: 'arrival', icao: destIcao, notamCount: 0 },
      ],
      aircraft: { icaoType: profile.icaoType, airframeKey: profile.id },
      fuel: { tripKg },
    },
    fixes: [],
    notams: [],
    runways: [],
    weather: [],
  };
}
