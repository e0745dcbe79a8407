import * as fc from 'fast-check';
import { formatMessage } from '../../../dev/simulator/busFrames';
import { parseReply, parseVoltage } from './parseReply';
import { PROTOCOLS } from './protocols';

function parseText(
  text,
  { command = '010D', protocolId = 6, hasHeaders = true, allowsPadding = true } = {},
) {
  return parseReply(text, command, { protocol: PROTOCOLS[protocolId], hasHeaders, allowsPadding });
}

test.each([
  ['CAN 11-bit', 6, '7E8 03 41 0D 40 \r\r>', '7E8'],
  ['CAN 29-bit', 7, '18DAF11003410D40\r\r>', '18DAF110'],
  ['ISO 9141-2', 3, '48 6B 10 41 0D 40 51\r\r>', '10'],
  ['KWP', 5, '83 F1 10 41 0D 40 12\r\r>', '10'],
  ['KWP without a checksum', 4, '83F110410D40\r>', '10'],
  ['KWP with a length byte', 5, '80F11003410D4012\r>', '10'],
  ['an echo', 6, '010D\r7E803410D40\r\r>', '7E8'],
  ['line feeds', 6, '7E803410D40\r\n\r\n>', '7E8'],
  ['NUL bytes', 6, '7E8\u000003410D\u000040\r\r>\u0000', '7E8'],
  ['padding', 8, '7E803410D40AAAAAAAA\r\r>', '7E8'],
  ['lower case', 6, '7e803410d40\r\r>', '7E8'],
  ['a search notice', 6, 'SEARCHING...\r7E803410D40\r\r>', '7E8'],
  ['a duplicated frame', 6, '7E803410D40\r7E803410D40\r\r>', '7E8'],
  ['a frame of another request', 6, '7E803410582\r7E803410D40\r\r>', '7E8'],
  ['a preceding "response pending"', 6, '7E8037F0178\r7E803410D40\r\r>', '7E8'],
])('parses a reply with %s', (_, protocolId, text, ecu) => {
  expect(parseText(text, { protocolId }).messages).toEqual([{ ecu, bytes: [0x41, 0x0d, 0x40] }]);
});

test('verifies the J1850 CRC', () => {
  const options = { command: '0100', protocolId: 2 };

  expect(parseText('48 6B 10 41 00 B8 7B 30 10 F4\r>', options).status).toBe('ok');
  expect(parseText('48 6B 10 41 00 B8 7B 31 10 F4\r>', options).status).toBe('malformed');
});

test('reassembles interleaved multi-frame messages by sender', () => {
  const text = '7E81008621234010203\r7E91008621234111213\r7E9211415\r7E8210405\r\r>';

  expect(parseText(text, { command: '221234' }).messages).toEqual([
    { ecu: '7E8', bytes: [0x62, 0x12, 0x34, 0x01, 0x02, 0x03, 0x04, 0x05] },
    { ecu: '7E9', bytes: [0x62, 0x12, 0x34, 0x11, 0x12, 0x13, 0x14, 0x15] },
  ]);
});

test('reassembles numbered lines without headers', () => {
  const text = '008\r0: 62 12 34 01 02 03\r1: 04 05 00 00\r\r>';

  expect(parseText(text, { command: '221234', hasHeaders: false }).messages).toEqual([
    { ecu: null, bytes: [0x62, 0x12, 0x34, 1, 2, 3, 4, 5] },
  ]);
});

test('reassembles numbered lines that extended addressing shortens by one byte', () => {
  const text = '008\r0: 62 12 34 01 02\r1: 03 04 05 FF FF FF\r\r>';

  expect(parseText(text, { command: '221234', hasHeaders: false }).messages).toEqual([
    { ecu: null, bytes: [0x62, 0x12, 0x34, 1, 2, 3, 4, 5] },
  ]);
});

test('rejects numbered lines of which only the first lacks a byte', () => {
  const text = '008\r0: 62 12 34 01 03\r1: 04 05 FF FF FF FF FF\r\r>';

  expect(parseText(text, { command: '221234', hasHeaders: false }).status).toBe('malformed');
});

test.each([
  ['NO DATA', 'no_data'],
  ['?', 'unknown_command'],
  ['?WRONG HEXCHAR COUNT', 'unknown_command'],
  ['SEARCHING...\rUNABLE TO CONNECT', 'unable_to_connect'],
  ['BUS INIT: ...ERROR', 'bus_init_error'],
  ['CAN ERROR', 'can_error'],
  ['BUS BUSY', 'bus_error'],
  ['FB ERROR', 'bus_error'],
  ['7E803410D40\rBUFFER FULL', 'buffer_full'],
  ['7E803410D40 <DATA ERROR', 'data_error'],
  ['7E803410D40 <RX ERROR', 'data_error'],
  ['STOPPED', 'stopped'],
  ['LV RESET', 'reset'],
  ['ERR94', 'reset'],
  ['!LP ALERT', 'low_power'],
  ['ü\r\rELM327 v1.5', 'banner'],
  ['', 'empty'],
  ['OK', 'malformed'],
  ['sorry, not supported', 'malformed'],
  ['7E803410D', 'malformed'],
  ['7E803410D4', 'malformed'],
  ['7E803410582', 'malformed'],
  ['7E8100A410D40000000\r7E82200000000', 'malformed'],
])('reports %j as %s, without messages', (text, status) => {
  expect(parseText(`${text}\r\r>`)).toMatchObject({ status, messages: [] });
});

test.each([
  ['CAN', { protocolId: 6 }, '7F2231', 0x31],
  ['Class 2', { protocolId: 2 }, '7F22194012', 0x12],
])('reads the negative response code on %s', (_, options, text, code) => {
  expect(
    parseText(`${text}\r>`, { command: '221940', hasHeaders: false, ...options }),
  ).toMatchObject({
    status: 'negative_response',
    refusals: [{ code }],
  });
});

test.each([
  ['14.8V\r\r>', 14.8],
  ['ATRV\r12v\r>', 12],
  ['?\r>', null],
  ['1\r4.8V\r>', null],
])('parses the voltage reply %j as %s', (text, volts) => {
  expect(parseVoltage(text)).toBe(volts);
});

describe('properties', () => {
  const ECUS = { 2: '10', 3: '10', 5: '10', 6: '7E8', 7: '18DAF110' };
  const exchanges = fc
    .record({
      protocolId: fc.constantFrom(2, 3, 5, 6, 7),
      data: fc.uint8Array({ minLength: 1, maxLength: 150, size: 'max' }),
      separator: fc.constantFrom('', ' '),
    })
    .map(({ protocolId, data, separator }) => {
      const protocol = PROTOCOLS[protocolId];
      const message = [0x61, 0x01, ...data.slice(0, protocol.isCan ? Infinity : 5)];
      const text = formatMessage({ protocol, ecu: ECUS[protocolId], message, separator }).join(
        '\r',
      );
      return { message, text, options: { command: '2101', protocolId, allowsPadding: false } };
    });

  test('parses any formatted message back to its bytes', () => {
    fc.assert(
      fc.property(exchanges, ({ message, text, options }) => {
        expect(parseText(`${text}\r\r>`, options).messages[0].bytes).toEqual(message);
      }),
    );
  });

  test('never returns altered bytes after a character is inserted', () => {
    fc.assert(
      fc.property(
        exchanges,
        fc.nat(),
        fc.constantFrom(...'0A7F\r>:?ü'),
        ({ message, text, options }, position, character) => {
          const offset = position % text.length;
          const { messages } = parseText(
            `${text.slice(0, offset)}${character}${text.slice(offset)}\r>`,
            options,
          );
          expect([[], [message]]).toContainEqual(messages.map(({ bytes }) => bytes));
        },
      ),
    );
  });

  test('never returns altered bytes after truncation', () => {
    fc.assert(
      fc.property(exchanges, fc.nat(), ({ message, text, options }, position) => {
        const { messages } = parseText(`${text.slice(0, position % text.length)}\r>`, options);
        expect([[], [message]]).toContainEqual(messages.map(({ bytes }) => bytes));
      }),
    );
  });

  test('returns a status for arbitrary text', () => {
    const texts = fc.string({ unit: fc.constantFrom(...'0123456789ABCDEF: \r>?') });
    fc.assert(
      fc.property(
        texts,
        fc.integer({ min: 1, max: 9 }),
        fc.boolean(),
        (text, protocolId, hasHeaders) => {
          expect(parseText(text, { protocolId, hasHeaders }).status).toEqual(expect.any(String));
        },
      ),
    );
  });
});
