import { z } from 'zod';
import { code, latitudeDeg, longitudeDeg, readableItems } from '../../records/fields';
import type { Aircraft, Controller } from '../../records/traffic';
import type { WeatherReport } from '../../records/weatherReport';

export type AtisBroadcast = Pick<
  WeatherReport,
  'airportIcao' | 'raw' | 'observedAt' | 'atisLetter' | 'atisScope'
>;

/** A network's feed, trimmed to what the app shows. Names and member ids are never read. */
export interface NetworkFeed {
  aircraft: Aircraft[];
  controllers: Controller[];
  broadcasts: AtisBroadcast[];
}

const timeMs = z.iso.datetime({ offset: true }).transform(Date.parse);
const lines = z.array(z.string()).catch([]);
const optionalCode = code.min(1).optional().catch(undefined);
const position = z.object({ latitude: latitudeDeg, longitude: longitudeDeg });
const track = position.extend({ altitude: z.number(), heading: z.number() });

/** Shown by a controller who has no primary frequency. */
const NO_FREQUENCY_MHZ = 199.998;
const VATSIM_OBSERVER = 0;

/** To about 10 m, which keeps the reply small. */
function placeOf({ latitude, longitude }: z.infer<typeof position>): { lat: number; lon: number } {
  return { lat: Number(latitude.toFixed(4)), lon: Number(longitude.toFixed(4)) };
}

export function stationPrefix(callsign: string): string {
  return callsign.split('_')[0] ?? '';
}

function atisScopeOf(callsign: string): WeatherReport['atisScope'] {
  if (callsign.includes('_D_')) return 'departure';
  return callsign.includes('_A_') ? 'arrival' : 'combined';
}

export const vatsimFeedSchema = z
  .object({
    pilots: readableItems(
      track.extend({
        callsign: code,
        groundspeed: z.number(),
        last_updated: timeMs,
        flight_plan: z.object({ aircraft_short: optionalCode }).nullish(),
      }),
    ),
    controllers: readableItems(
      z.object({
        callsign: code,
        frequency: z
          .string()
          .regex(/^\d{1,3}\.\d+$/)
          .transform(Number),
        facility: z.number(),
        text_atis: lines,
      }),
    ),
    atis: readableItems(
      z.object({ callsign: code, atis_code: optionalCode, text_atis: lines, last_updated: timeMs }),
    ),
  })
  .transform((feed): NetworkFeed => ({
    aircraft: feed.pilots.map((pilot) => ({
      callsign: pilot.callsign,
      type: pilot.flight_plan?.aircraft_short,
      ...placeOf(pilot),
      altitudeFt: pilot.altitude,
      speedKt: pilot.groundspeed,
      headingDeg: pilot.heading,
      seenAtMs: pilot.last_updated,
    })),
    controllers: feed.controllers
      .filter(({ facility, frequency }) => facility !== VATSIM_OBSERVER && frequency !== NO_FREQUENCY_MHZ)
      .map((controller) => ({
        callsign: controller.callsign,
        frequencyMhz: controller.frequency,
        info: controller.text_atis.join('\n'),
      })),
    broadcasts: feed.atis
      .filter((atis) => atis.text_atis.length > 0)
      .map((atis) => ({
        airportIcao: stationPrefix(atis.callsign),
        raw: atis.text_atis.join(' '),
        observedAt: new Date(atis.last_updated).toISOString(),
        atisLetter: atis.atis_code,
        atisScope: atisScopeOf(atis.callsign),
      })),
  }));

/** IVAO has no ATIS station: every airport position carries one, and the tower's is the fullest. */
const IVAO_ATIS_POSITIONS = ['TWR', 'APP', 'DEP', 'GND', 'DEL'];

const ivaoPilot = z.object({
  callsign: code,
  lastTrack: track.extend({ groundSpeed: z.number(), timestamp: timeMs }),
  flightPlan: z.object({ aircraftId: optionalCode }).nullish(),
});
const ivaoController = z.object({
  callsign: code,
  atcSession: z.object({ frequency: z.number().positive(), position: z.string() }),
  lastTrack: position.optional().catch(undefined),
  // The first line is the address of a voice server.
  atis: z
    .object({
      lines: lines.transform((all) => all.slice(1).map((line) => line.trim())),
      revision: optionalCode,
      timestamp: timeMs,
    })
    .optional()
    .catch(undefined),
});

function ivaoBroadcasts(controllers: z.infer<typeof ivaoController>[]): AtisBroadcast[] {
  const byAirport = new Map<string, AtisBroadcast>();
  const ranked = IVAO_ATIS_POSITIONS.flatMap((wanted) =>
    controllers.filter(({ atcSession }) => atcSession.position === wanted),
  );
  for (const { callsign, atis } of ranked) {
    const airportIcao = stationPrefix(callsign);
    if (!atis?.lines.length || byAirport.has(airportIcao)) continue;
    byAirport.set(airportIcao, {
      airportIcao,
      raw: atis.lines.join('\n'),
      observedAt: new Date(atis.timestamp).toISOString(),
      atisLetter: atis.revision,
      atisScope: 'combined',
    });
  }
  return [...byAirport.values()];
}

export const ivaoFeedSchema = z
  .object({ clients: z.object({ pilots: readableItems(ivaoPilot), atcs: readableItems(ivaoController) }) })
  .transform(({ clients }): NetworkFeed => ({
    aircraft: clients.pilots.map(({ callsign, flightPlan, lastTrack }) => ({
      callsign,
      type: flightPlan?.aircraftId,
      ...placeOf(lastTrack),
      altitudeFt: lastTrack.altitude,
      speedKt: lastTrack.groundSpeed,
      headingDeg: lastTrack.heading,
      seenAtMs: lastTrack.timestamp,
    })),
    controllers: clients.atcs
      .filter(({ atcSession }) => atcSession.position !== 'OBS' && atcSession.frequency !== NO_FREQUENCY_MHZ)
      .map(({ callsign, atcSession, atis, lastTrack }) => ({
        callsign,
        frequencyMhz: atcSession.frequency,
        info: atis?.lines.join('\n') ?? '',
        ...(lastTrack && placeOf(lastTrack)),
      })),
    broadcasts: ivaoBroadcasts(clients.atcs),
  }));
