import { z } from 'zod';
import { code, count, massKg, recordId } from './fields';

/** What the pilot has entered. Everything else on a loadsheet is worked out from it. */
export const loadSchema = z.object({
  paxCount: count,
  paxMassKg: massKg,
  bagsPerPax: z.number().min(0),
  bagMassKg: massKg,
  freightKg: massKg,
  /** Block fuel. */
  fuelKg: massKg,
  matchPlanTaxi: z.boolean(),
  /** Pinned figures were set by hand, and stay until released. */
  pinnedBagCount: count.optional(),
  pinnedZones: z.record(code, count),
  pinnedHolds: z.record(code, massKg),
  targetZfwCgPctMac: z.number().optional(),
  /** Added to the empty aircraft's moment, so that the CG agrees with the simulator's. */
  simCorrectionKgM: z.number().optional(),
});

export const loadDraftSchema = z.object({
  /** The flight's id. */
  id: recordId,
  flightId: recordId,
  /** One field, so that two devices' loads are never mixed. */
  load: loadSchema,
  /** The final sheet that this draft is a last-minute change to. */
  amendsLoadsheetId: recordId.optional(),
});

export type Load = z.infer<typeof loadSchema>;
export type LoadDraft = z.infer<typeof loadDraftSchema>;
