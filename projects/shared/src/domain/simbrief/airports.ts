import { airportIcao } from '../../records/fields';
import type { FlightAirport } from '../../records/flight';
import type { Notam } from '../../records/plan';
import type { WeatherReport } from '../../records/weatherReport';
import { issuedAtOf, weatherReport } from '../weather/reports';
import { required } from './loading';
import {
  codeOf,
  instantOf,
  numberOf,
  sectionOf,
  sectionsOf,
  textOf,
  wrappedSectionsOf,
  type Section,
} from './values';

const WEATHER_PREFIXES: Record<FlightAirport['role'], string> = {
  departure: 'orig',
  arrival: 'dest',
  alternate: 'altn',
};
const ATIS_SCOPES = new Map<unknown, WeatherReport['atisScope']>([
  ['DEP', 'departure'],
  ['ARR', 'arrival'],
]);

interface PlanAirport {
  role: FlightAirport['role'];
  icao: string;
  section: Section;
}

function icaoOf(section: Section): string | undefined {
  return airportIcao.safeParse(textOf(section.icao_code)?.toUpperCase()).data;
}

/** The airport's own list is what the OFP prints. Older plans have only the list for the whole route. */
function readNotams(reply: Section, { icao, section }: PlanAirport): Notam[] {
  const own = sectionsOf(section.notam);
  const records =
    own.length > 0
      ? own
      : wrappedSectionsOf(reply.notams, 'notamdrec').filter((notam) => notam.icao_id === icao);
  return records.flatMap((notam) => {
    const text = textOf(notam.notam_raw) ?? textOf(notam.notam_text);
    return text ? [{ airportIcao: icao, text }] : [];
  });
}

function readWeather(
  reply: Section,
  { role, icao, section }: PlanAirport,
  generatedAt: string,
): WeatherReport[] {
  const origin = { airportIcao: icao, source: 'plan', fetchedAt: generatedAt } as const;
  const coded = (['metar', 'taf'] as const).flatMap((kind) => {
    const raw =
      textOf(section[kind]) ??
      textOf([sectionOf(reply.weather)[`${WEATHER_PREFIXES[role]}_${kind}`]].flat()[0]);
    // A missing report is a sentence, which has no time group.
    const observedAt = raw && issuedAtOf(raw, Date.parse(instantOf(section[`${kind}_time`]) ?? generatedAt));
    return observedAt ? [weatherReport({ ...origin, kind, raw, observedAt })] : [];
  });
  const broadcasts = sectionsOf(section.atis).flatMap((atis) => {
    const raw = textOf(atis.message);
    if (!raw || (atis.network !== 'vatsim' && atis.network !== 'ivao')) return [];
    return [
      weatherReport({
        ...origin,
        kind: 'atis',
        raw,
        observedAt: instantOf(atis.issued) ?? generatedAt,
        atisNetwork: atis.network,
        atisLetter: codeOf(atis.letter),
        atisScope: ATIS_SCOPES.get(atis.type) ?? 'combined',
      }),
    ];
  });
  return [...coded, ...broadcasts];
}

export function readAirports(
  reply: Section,
  generatedAt: string | undefined,
): {
  airports: [FlightAirport, FlightAirport, ...FlightAirport[]];
  notams: Notam[];
  weather: WeatherReport[];
} {
  const mainAirport = (role: FlightAirport['role'], value: unknown): PlanAirport => ({
    role,
    section: sectionOf(value),
    icao: required(icaoOf(sectionOf(value)), `the ${role} airport`),
  });
  const departure = mainAirport('departure', reply.origin);
  const arrival = mainAirport('arrival', reply.destination);
  const alternates = sectionsOf(reply.alternate)
    .slice(0, 1)
    .flatMap((section): PlanAirport[] => {
      const icao = icaoOf(section);
      return icao ? [{ role: 'alternate', icao, section }] : [];
    });
  const distinct = [departure, arrival, ...alternates].filter(
    (airport, index, all) => all.findIndex(({ icao }) => icao === airport.icao) === index,
  );
  const notams = distinct.flatMap((airport) => readNotams(reply, airport));

  const describe = ({ role, icao, section }: PlanAirport): FlightAirport => ({
    role,
    icao,
    iata: codeOf(section.iata_code),
    name: codeOf(section.name),
    lat: numberOf(section.pos_lat, -90, 90),
    lon: numberOf(section.pos_long, -180, 180),
    elevationFt: numberOf(section.elevation),
    plannedRunway: codeOf(section.plan_rwy),
    notamCount: notams.filter((notam) => notam.airportIcao === icao).length,
  });
  return {
    airports: [describe(departure), describe(arrival), ...alternates.map(describe)],
    notams,
    weather: generatedAt ? distinct.flatMap((airport) => readWeather(reply, airport, generatedAt)) : [],
  };
}
