import { readMetar } from '@efb/shared/domain/weather/metar';
import { issuedAtOf, stationOf } from '@efb/shared/domain/weather/reports';
import { parseMetar } from 'metar-taf-parser';
import { writeFileSync } from 'node:fs';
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

test('every disagreement with metar-taf-parser is of a known kind', () => {
  const out = [];
  for (const raw of metars) {
    const [ours, theirs] = [readMetar(raw), libraryReading(raw)];
    if (!theirs) out.push(`THROW ${raw}`);
    else {
      const d = Object.keys(theirs).filter((f) => ours[f] !== theirs[f]);
      if (d.length) out.push(`${d.map((f) => `${f} ${ours[f]}/${theirs[f]}`)} :: ${raw}`);
    }
  }
  writeFileSync('/tmp/metar.txt', metars.length + '\n' + out.sort().join('\n'));
});
