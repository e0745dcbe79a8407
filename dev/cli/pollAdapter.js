import net from 'node:net';
import { parseArgs } from 'node:util';
import { createClock } from '../../src/platform/createClock';
import { createTcpTransport } from '../../src/platform/transports/tcpTransport';
import { createVehicle } from '../../src/services/connection/vehicle';
import { createTelemetryServices } from '../../src/services/createTelemetryServices';
import { STANDARD_ITEMS } from '../../src/services/telemetry/standardItems';
import { InputError, parseFields } from '../../src/utils/InputError';
import { MAX_RATE_HZ, MIN_RATE_HZ } from '../../src/utils/itemDisplay';
import { parseNumber } from '../../src/utils/parseNumber';
import { exitWithError, printJson } from './output';

const FIRST_SAMPLE_TIMEOUT_MS = 60000;

function parseRequests(text) {
  const requests = text
    .toUpperCase()
    .split(',')
    .map((request) => request.trim());
  const unknown = requests.find(
    (request) => !STANDARD_ITEMS.some((item) => item.request === request),
  );
  if (unknown !== undefined) throw new InputError(`"${unknown}" is not a numeric Mode 01 request.`);
  return requests;
}

function parseOptions() {
  const { values: options } = parseArgs({
    options: {
      host: { type: 'string' },
      port: { type: 'string', default: '35000' },
      requests: { type: 'string', default: '010C,010D' },
      'rate-hz': { type: 'string', default: '10' },
      'duration-seconds': { type: 'string', default: '10' },
    },
  });
  if (!options.host) exitWithError('--host is required.');
  const { values, errors } = parseFields({
    port: () => parseNumber(options.port, { min: 1, max: 65535, isInteger: true }),
    requests: () => parseRequests(options.requests),
    'rate-hz': () => parseNumber(options['rate-hz'], { min: MIN_RATE_HZ, max: MAX_RATE_HZ }),
    'duration-seconds': () => parseNumber(options['duration-seconds'], { min: 0, max: 86400 }),
  });
  for (const [name, message] of Object.entries(errors)) exitWithError(`--${name}: ${message}`);
  return { host: options.host, ...values };
}

const {
  host,
  port,
  requests,
  'rate-hz': rateHz,
  'duration-seconds': durationSeconds,
} = parseOptions();
const clock = createClock();
const { configuration, connection, bus } = createTelemetryServices({
  clock,
  createTransport: () => createTcpTransport({ net, clock, host, port }),
});
const items = STANDARD_ITEMS.filter(({ request }) => requests.includes(request));

connection.onVehicleIdentified(({ identity }) => {
  if (configuration.getState().vehicle) return;
  const vehicle = createVehicle({ id: 'polled', identity, epochMs: clock.getEpochMs() });
  configuration.setState({ vehicle, vehicleId: vehicle.id });
  const { vin, profile, modelYear, protocol } = vehicle;
  printJson({ type: 'vehicle', vin, profile, modelYear, protocol });
  if (!items.some(({ id }) => vehicle.standardItemIds.includes(id))) {
    exitWithError(`The vehicle supports none of ${requests.join(', ')}.`);
  }
});
connection.state.subscribe(({ status, errorCode }) => {
  if (status === 'failed') exitWithError(`Connection to ${host}:${port} failed: ${errorCode}`);
});

let cancelFirstSampleTimeout = clock.startTimeout(
  () => exitWithError(`No sample within ${FIRST_SAMPLE_TIMEOUT_MS} ms.`),
  FIRST_SAMPLE_TIMEOUT_MS,
);
for (const { id, request } of items) {
  bus.subscribe(id, {
    rateHz,
    onSample({ timestampMs, value }) {
      printJson({ type: 'sample', request, itemId: id, timestampMs, value });
      if (!cancelFirstSampleTimeout) return;
      cancelFirstSampleTimeout();
      cancelFirstSampleTimeout = null;
      clock.startTimeout(connection.disconnect, durationSeconds * 1000);
    },
  });
}
connection.connect({ kind: 'wifi', address: `${host}:${port}` });
