import * as fc from 'fast-check';
import { parseEsensePacket } from './mindWaveSource';

test.each([
  [
    'a clean signal',
    '0000ea000000 00 00 0d 00 3d',
    { signalQualityPercent: 100, attention: 13, meditation: 61 },
  ],
  [
    'no contact',
    '0000ea000000 c8 00 00 00 00',
    { signalQualityPercent: 0, attention: 0, meditation: 0 },
  ],
  ['band powers', '0000eb000000 00 00 0d 00 3d', null],
  ['a truncated packet', '0000ea000000 00 00 0d', null],
])('parses %s', (_, hex, expected) => {
  expect(parseEsensePacket(Buffer.from(hex.replaceAll(' ', ''), 'hex'))).toEqual(expected);
});

test('never returns a level outside 0 to 100', () => {
  fc.assert(
    fc.property(fc.uint8Array({ maxLength: 17, size: 'max' }), (bytes) => {
      const levels = Object.values(parseEsensePacket([0, 0, 0xea, ...bytes]) ?? {});
      expect(levels.filter((level) => !(level >= 0 && level <= 100))).toEqual([]);
    }),
  );
});
