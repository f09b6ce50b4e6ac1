import { z } from 'zod';
import {
  airportIcao,
  code,
  count,
  instant,
  latitudeDeg,
  longitudeDeg,
  massKg,
  recordId,
  title,
} from './fields';

const flightAirportSchema = z.object({
  role: z.enum(['departure', 'arrival', 'alternate']),
  icao: airportIcao,
  iata: code.optional(),
  name: title.optional(),
  lat: latitudeDeg.optional(),
  lon: longitudeDeg.optional(),
  elevationFt: z.number().optional(),
  plannedRunway: code.optional(),
  notamCount: count,
});

/** SimBrief's own figures for the planned runway. */
const planSpeedsSchema = z.object({
  runwayIdent: code.optional(),
  weightKg: massKg.optional(),
  flap: code.optional(),
  v1Kt: z.number().optional(),
  vrKt: z.number().optional(),
  v2Kt: z.number().optional(),
  vrefKt: z.number().optional(),
  flexC: z.number().optional(),
});

/** What a plan says of its flight. */
export const plannedFlightSchema = z.object({
  source: z.enum(['simbrief', 'manual']),
  callsign: code,
  flightNumber: code.optional(),
  originIcao: airportIcao,
  /** The ICAO code where the airport has no IATA code. */
  originIata: code,
  destIcao: airportIcao,
  destIata: code,
  altnIcao: airportIcao.optional(),
  depRunway: code.optional(),
  arrRunway: code.optional(),
  route: z.string().max(10_000),
  plannedDistanceNm: z.number().min(0).optional(),
  eeteMin: z.number().min(0).optional(),
  cruiseAltFt: z.number().optional(),
  costIndex: z.number().optional(),
  blockFuelKg: massKg,
  plannedZfwKg: massKg,
  paxCount: count,
  /** Bags plus freight. */
  cargoKg: massKg,
  /** One "Label: value" a line. */
  releaseInfo: z.string().max(10_000),
  generatedAt: instant.optional(),
  scheduledOutAt: instant.optional(),
  airports: z.array(flightAirportSchema).max(3),
  aircraft: z.object({
    icaoType: code,
    baseType: code.optional(),
    name: title.optional(),
    registration: code.optional(),
    /** SimBrief's airframe id, else type and registration. */
    airframeKey: title,
    seatCount: count.optional(),
  }),
  fuel: z
    .object({
      tripKg: massKg,
      taxiKg: massKg,
      contingencyKg: massKg,
      alternateKg: massKg,
      reserveKg: massKg,
      etopsKg: massKg,
      extraKg: massKg,
      minTakeoffKg: massKg,
      averageFlowKgPerHour: massKg,
    })
    .partial(),
  /** Absent, as are the limits, from a manual flight. */
  weights: z
    .object({
      oewKg: massKg,
      towKg: massKg,
      lwKg: massKg,
      /** (payload - cargo) / passengers. */
      paxMassKg: massKg.optional(),
      bagCount: count.optional(),
      bagMassKg: massKg.optional(),
      freightKg: massKg.optional(),
    })
    .optional(),
  limits: z.object({ mzfwKg: massKg, mtowKg: massKg, mlwKg: massKg, maxFuelKg: massKg }).optional(),
  planSpeeds: z.object({ takeoff: planSpeedsSchema, landing: planSpeedsSchema }).partial().optional(),
});

export const flightSchema = plannedFlightSchema.extend({
  id: recordId,
  aircraftProfileId: recordId,
  status: z.enum(['planned', 'active', 'completed']),
  distanceFlownNm: z.number().min(0),
  importedAt: instant,
  /** How many plan parts must be on a device before the flight shows there. */
  partCount: count,
  blockOff: instant.optional(),
  blockOn: instant.optional(),
  remainingFuelKg: massKg.optional(),
});

export type PlannedFlight = z.infer<typeof plannedFlightSchema>;
export type Flight = z.infer<typeof flightSchema>;
export type FlightAirport = z.infer<typeof flightAirportSchema>;

export const ROLE_NAMES: Record<FlightAirport['role'], string> = {
  departure: 'Departure',
  arrival: 'Arrival',
  alternate: 'Alternate',
};
