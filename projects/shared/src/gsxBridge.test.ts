import { expect, test } from 'vitest';
import { accept } from './domain/outcome';
import { neighboursOf, readBridgeAddress } from './gsxBridge';

test.each(['192.168.1.20', ' HTTP://192.168.1.20:8745/ ', '192,168,1,20'])(
  '%j is the bridge’s address',
  (typed) => {
    expect(readBridgeAddress(typed)).toEqual(accept('192.168.1.20:8745'));
  },
);

test.each(['', 'pc/path?x', 'user@pc', 'pc:99999'])('%j is not an address', (typed) => {
  expect(readBridgeAddress(typed).ok).toBe(false);
});

test('only a private network has neighbours to search', () => {
  expect(neighboursOf('192.168.1.7')).toHaveLength(253);
  expect(neighboursOf('203.0.113.7')).toEqual([]);
});
