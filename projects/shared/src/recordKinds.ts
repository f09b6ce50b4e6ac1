import type { z } from 'zod';
import { acarsMessageSchema } from './records/acarsMessage';
import { aircraftProfileSchema } from './records/aircraftProfile';
import { airportRunwaysSchema } from './records/airportRunways';
import { bridgeLinkSchema } from './records/bridgeLink';
import { checklistSchema } from './records/checklist';
import { fixStampSchema } from './records/fixStamp';
import { flightSchema } from './records/flight';
import { loadDraftSchema } from './records/loadDraft';
import { loadsheetSchema } from './records/loadsheet';
import { logEntrySchema } from './records/logEntry';
import { perfCalcSchema } from './records/perfCalc';
import { pilotDocumentSchema } from './records/pilotDocument';
import { planPartSchema } from './records/plan';
import { scratchpadSchema } from './records/scratchpad';
import { userSchema } from './records/user';
import { weatherReportSchema } from './records/weatherReport';

interface KindTraits {
  schema: z.ZodObject;
  /** What a message to the pilot calls it. */
  noun: string;
  /** Deleted with the flight that its `flightId` names. */
  flightChild?: true;
  /** Never changed once written. */
  frozen?: true;
  /** Never leaves the device. */
  deviceOnly?: true;
  /** Not needed by the first screen, so read from storage after it shows. */
  history?: true;
}

const KINDS = {
  users: { schema: userSchema, noun: 'settings' },
  aircraftProfiles: { schema: aircraftProfileSchema, noun: 'aircraft profile' },
  flights: { schema: flightSchema, noun: 'flight' },
  planParts: { schema: planPartSchema, noun: 'flight plan', flightChild: true, frozen: true },
  loadDrafts: { schema: loadDraftSchema, noun: 'load', flightChild: true },
  loadsheets: { schema: loadsheetSchema, noun: 'final loadsheet', flightChild: true, frozen: true },
  fixStamps: { schema: fixStampSchema, noun: 'nav log stamp', flightChild: true },
  perfCalcs: { schema: perfCalcSchema, noun: 'performance result', flightChild: true },
  scratchpads: { schema: scratchpadSchema, noun: 'scratchpad', flightChild: true },
  weatherReports: { schema: weatherReportSchema, noun: 'weather report' },
  airportRunways: { schema: airportRunwaysSchema, noun: 'runway list' },
  acarsMessages: { schema: acarsMessageSchema, noun: 'ACARS message', flightChild: true, history: true },
  checklists: { schema: checklistSchema, noun: 'checklist', history: true },
  logEntries: { schema: logEntrySchema, noun: 'log entry', history: true },
  documents: { schema: pilotDocumentSchema, noun: 'document', deviceOnly: true, history: true },
  bridgeLinks: { schema: bridgeLinkSchema, noun: 'GSX bridge choice', deviceOnly: true },
} satisfies Record<string, KindTraits>;

/** Also the name of the Firestore collection. */
export type RecordKind = keyof typeof KINDS;
export type RecordOf<Kind extends RecordKind> = z.infer<(typeof KINDS)[Kind]['schema']>;

/** The device store, sync, the rules, their tests and account deletion all derive from this table. */
export const RECORD_KINDS: Record<RecordKind, KindTraits> = KINDS;
export const ALL_KINDS = Object.keys(KINDS) as RecordKind[];
export const SYNCED_KINDS: RecordKind[] = ALL_KINDS.filter((kind) => !RECORD_KINDS[kind].deviceOnly);

export const FLIGHT_CHILD_KINDS: RecordKind[] = ALL_KINDS.filter((kind) => RECORD_KINDS[kind].flightChild);

/** Server-only. A document here, keyed by uid, shuts out an ID token that outlived its account. */
export const DELETED_ACCOUNTS = 'deletedAccounts';

export type RecordChange =
  | { [Kind in RecordKind]: { kind: Kind; put: RecordOf<Kind> } }[RecordKind]
  | { kind: RecordKind; remove: string };
