import { decodeVin, identifyVin } from './vin';

test.each([
  ['1GCHK23264F100001', 'LLY', 2004],
  ['1GCHK29285E100001', 'LLY', 2005],
  ['1GCHK23226F100001', 'LLY', 2006],
  ['1GCHK23D06F100001', 'LBZ', 2006],
  ['1GTJK33DX7F100001', 'LBZ', 2007],
  ['1GCHK23677F100001', 'LLM', 2007],
  ['1GCHK53619F100001', 'LLM', 2009],
  ['1GC4KYB64AF100001', 'LLM', 2010],
  ['1GT4K1B65AF100001', 'LLM', 2010],
  ['1GCHK29123E100001', 'generic', 2003],
  ['1GC1KXC86BF100001', 'generic', 2011],
  ['1GCHK23U25F100001', 'generic', 2005],
  ['3GCEK33289G100001', 'generic', 2009],
  ['1GCDT136858100001', 'generic', 2005],
  ['3GNDA13D26S100001', 'generic', 2006],
  ['1GCGG256681100001', 'generic', 2008],
  ['WP0ZZZ99ZTS900004', 'generic', 1996],
  ['1GC4YPEY0TF100001', 'generic', 2026],
  [null, 'generic', null],
])('identifies %s as %s %s', (vin, profile, modelYear) => {
  expect(identifyVin(vin, 2027)).toEqual({ profile, modelYear });
});

function createMessage(sequenceNumber, text) {
  return { ecu: '10', bytes: [0x49, 0x02, sequenceNumber, ...Buffer.from(text)] };
}

test('orders the five messages of a legacy bus', () => {
  const parts = [
    [2, 'GCHK'],
    [1, '\0\0\u00001'],
    [3, '2928'],
    [5, '0001'],
    [4, '5E10'],
  ];

  expect(decodeVin(parts.map((part) => createMessage(...part)))).toBe('1GCHK29285E100001');
});

test('returns null for an incomplete VIN', () => {
  expect(decodeVin([createMessage(1, '1GCHK29285E10')])).toBeNull();
});
