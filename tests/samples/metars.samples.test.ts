import { readMetar } from '@efb/shared/domain/weather/metar';
import { issuedAtOf, stationOf } from '@efb/shared/domain/weather/reports';
import { parseMetar } from 'metar-taf-parser';
import { expect, test } from 'vitest';
import { NOW_MS } from '../support/examples';
import { hasOnlyFiniteNumbers } from '../support/mutations';
import { sampleJson, sampleText } from '../support/samples';

const rows = sampleText('metar-taf/reports.tsv')
  .trim()
  .split('\n')
  .slice(1)
  .map((line) => line.split('\t'));
const ivaoMetars: string[] = sampleJson('ivao/airports-all-metar-2022-03-09.json').map(({ metar }) => metar);
const metars = [...ivaoMetars, ...rows.filter(([kind]) => kind === 'metar').map((row) => row[4])];

function libraryReading(raw: string) {
  try {
    const { wind, temperature, altimeter } = parseMetar(raw.replace(/^(METAR|SPECI) |=$/g, ''));
    return {
      windDirDeg: wind?.degrees,
      windKt: wind && Math.round(wind.speed * { KT: 1, MPS: 1.94384, 'KM/H': 0.539957 }[wind.unit]),
      oatC: temperature,
      qnhHpa: altimeter && Math.round(altimeter.value * (altimeter.unit === 'inHg' ? 33.8639 : 1)),
    };
  } catch {
    return undefined;
  }
}

test('every report is read without an exception', () => {
  expect(ivaoMetars).toHaveLength(5_480);
  const readings = [...ivaoMetars, ...rows.map((row) => row[4])].map((raw) => [
    readMetar(raw),
    stationOf(raw),
    issuedAtOf(raw, NOW_MS),
  ]);
  expect(hasOnlyFiniteNumbers(readings)).toBe(true);
});

/** Each kind of disagreement: the fields that it touches, and what marks it in the report. */
const KINDS = {
  'temperature without dew point': [/oatC/, / M?\d\d\/(\/\/)? /],
  'both Q and A groups': [/qnhHpa/, /Q\d{4} A\d{4}/],
  'a second wind in a trend': [/wind/, /(FM\d{4}|BLU) \d{5}KT/],
  'garbled wind': [/wind/, /Z (\d{6}KT|\d{5}) /],
};

test('every disagreement with metar-taf-parser is of a known kind', () => {
  const counts = {};
  for (const raw of metars) {
    const [ours, theirs] = [readMetar(raw), libraryReading(raw)];
    const kindOf = (field: string) =>
      Object.keys(KINDS).find((kind) => KINDS[kind][0].test(field) && KINDS[kind][1].test(raw)) ?? raw;
    const kinds = theirs
      ? Object.keys(theirs)
          .filter((field) => ours[field] !== theirs[field])
          .map(kindOf)
      : ['the library throws'];
    for (const kind of new Set(kinds)) counts[kind] = (counts[kind] ?? 0) + 1;
  }
  expect(counts).toEqual({
    'temperature without dew point': 37,
    'both Q and A groups': 16,
    'a second wind in a trend': 3,
    'garbled wind': 5,
    'the library throws': 1,
  });
});
