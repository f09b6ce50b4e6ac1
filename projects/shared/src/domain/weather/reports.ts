import type { FlightAirport } from '../../records/flight';
import type { NetworkChoice } from '../../records/user';
import { MAX_REPORT_CHARS, type WeatherReport } from '../../records/weatherReport';
import { leastBy } from '../numbers';
import { ageMin, MIN_PER_DAY, MS_PER_MIN } from '../time';

const STALE_AFTER_MIN = 60;

export const SOURCE_NAMES: Record<WeatherReport['source'], string> = {
  vatsim: 'VATSIM',
  ivao: 'IVAO',
  hoppie: 'Hoppie',
  plan: 'Flight plan',
};

export function weatherReport(report: Omit<WeatherReport, 'id'>): WeatherReport {
  const id = [report.airportIcao, report.kind, report.atisNetwork, report.atisScope]
    .filter(Boolean)
    .join('-');
  return { ...report, id, raw: report.raw.slice(0, MAX_REPORT_CHARS) };
}

/** A report gives only its day of the month: this is the latest such day that is not in the future. */
export function issuedAtOf(raw: string, nowMs: number): string | undefined {
  const group = /\b([0-3]\d)([01]\d|2[0-3])([0-5]\d)Z?\b/i.exec(raw.slice(0, 40));
  if (!group) return undefined;
  const [day, hour, minute] = group.slice(1).map(Number);
  const now = new Date(nowMs);
  // A day's grace covers reports issued ahead of their time.
  const latestMs = nowMs + MIN_PER_DAY * MS_PER_MIN;
  return [1, 0, -1, -2]
    .map((months) => new Date(Date.UTC(now.getUTCFullYear(), now.getUTCMonth() + months, day, hour, minute)))
    .find((date) => date.getUTCDate() === day && date.getTime() <= latestMs)
    ?.toISOString();
}

export function stationOf(raw: string): string | undefined {
  return /^\s*(?:(?:METAR|SPECI|TAF|AUTO|COR|AMD)\s+)*([A-Z][A-Z0-9]{3})\s/i.exec(raw)?.[1]?.toUpperCase();
}

export function isStale(report: WeatherReport, nowMs: number): boolean {
  const ages = report.kind === 'metar' ? [report.fetchedAt, report.observedAt] : [report.fetchedAt];
  return ages.some((instant) => ageMin(instant, nowMs) > STALE_AFTER_MIN);
}

/** The newest observation; of two copies of it, the one fetched last. */
export function latestReport(
  reports: readonly WeatherReport[],
  icao: string,
  kind: 'metar' | 'taf',
): WeatherReport | undefined {
  return reports
    .filter((report) => report.airportIcao === icao && report.kind === kind)
    .sort(
      (a, b) =>
        Date.parse(b.observedAt) - Date.parse(a.observedAt) ||
        Date.parse(b.fetchedAt) - Date.parse(a.fetchedAt),
    )[0];
}

/** From each chosen network's latest fetch: the ATIS that fits the airport's role, else the combined one. */
export function atisFor(
  reports: readonly WeatherReport[],
  airport: FlightAirport,
  choice: NetworkChoice,
): WeatherReport | undefined {
  const heard = reports.filter(
    (report) =>
      report.kind === 'atis' &&
      report.airportIcao === airport.icao &&
      (choice === 'both' || report.atisNetwork === choice),
  );
  const onAir = heard.filter(
    (report) =>
      report.raw !== '' &&
      !heard.some((other) => other.atisNetwork === report.atisNetwork && other.fetchedAt > report.fetchedAt),
  );
  const newest = (scope: WeatherReport['atisScope']): WeatherReport | undefined =>
    leastBy(
      onAir.filter((report) => report.atisScope === scope),
      (report) => -Date.parse(report.fetchedAt),
    );
  return newest(airport.role === 'departure' ? 'departure' : 'arrival') ?? newest('combined');
}
