import { expect, test } from 'vitest';
import { valueOf } from '../../../../../tests/support/examples';
import { forAll, mutatedText } from '../../../../../tests/support/mutations';
import { accept, refuse } from '../outcome';
import { downlink, openAnswers } from './cpdlc';
import { readHoppieMessages, readHoppiePackets } from './hoppieFormat';
import { sortOutNew } from './inbox';
import { readAcarsText } from './messages';

const REPLY =
  'ok {7 OPS telex {FUEL 5/6\nSTAND {A1}}} {8 EGGX ads-c {REPORT}} {9 EGTT cpdlc {/data2/3/2/WU/CLIMB @FL350@ 27L/R}} ';

test('line feeds, slashes, braces and an unknown type all arrive', () => {
  expect(valueOf(readHoppieMessages(REPLY))).toMatchObject([
    { peer: 'OPS', text: 'FUEL 5/6\nSTAND {A1}' },
    { peer: 'EGGX', text: '[ADS-C] REPORT' },
    { type: 'cpdlc', text: 'CLIMB @FL350@ 27L/R', cpdlc: { min: 3, mrn: 2, reply: 'WU' } },
  ]);
});

test('an error in a 200 reply is a failure, with its reason', () => {
  expect(readHoppieMessages('error {no such station}')).toEqual(refuse('Hoppie refused: no such station.'));
});

test('a mutated reply gives only text that stands in it, or a named refusal', () => {
  forAll(mutatedText(REPLY), 3_000, (body) => {
    const read = readHoppiePackets(body);
    if (read.ok)
      for (const { from, type, packet } of read.value) expect(body).toContain(`${from} ${type} {${packet}`);
    else expect(read.message).toMatch(/^Hoppie /);
  });
});

test('typed text becomes what ACARS carries, or names what it cannot', () => {
  expect(readAcarsText(' zürich – “stand” {4} ')).toEqual(accept('ZURICH - "STAND" (4)'));
  expect(readAcarsText('ok 👍')).toEqual(refuse('ACARS cannot carry “👍”'));
});

test('the same words polled twice are two messages; peeked twice, one', () => {
  const message = { peer: 'OPS', type: 'telex', text: 'ROGER', fingerprint: 'same' };
  for (const [mode, incoming, count] of [
    ['poll', message, 1],
    ['peek', { ...message, hoppieId: '1' }, 0],
  ]) {
    const { delivered } = sortOutNew([], [incoming], mode);
    expect(sortOutNew(delivered, [incoming], mode).fresh).toHaveLength(count);
  }
});

test('STANDBY leaves an uplink open, and WILCO closes it', () => {
  const uplink = { id: 'up', direction: 'in', cpdlc: { min: 3, reply: 'WU' } };
  const answered = (text: string) =>
    openAnswers(uplink, [{ ...downlink('EGTT', text, [], uplink), status: 'sent' }]);
  expect([answered('STANDBY'), answered('WILCO')]).toEqual([['WILCO', 'UNABLE'], []]);
});
