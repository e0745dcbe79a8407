import { IPv4 } from 'ipaddr.js';
import { InputError, parseFields } from './InputError';
import { parseNumber } from './parseNumber';

export const DEFAULT_ADAPTER_ADDRESS = '192.168.0.10:35000';

const HOST_NAME = /^[a-z][a-z\d-]*(\.[a-z\d-]+)*$/;

export function splitAddress(address) {
  const [host, port] = address.split(':');
  return { host, port: Number(port) };
}

function parseHost(text) {
  const host = text.trim().toLowerCase().replace(/,/g, '.');
  if (host.includes(':'))
    throw new InputError('Enter the address alone. The port has its own field.');
  if (IPv4.isValidFourPartDecimal(host) || HOST_NAME.test(host)) return host;
  throw new InputError('Enter four numbers from 0 to 255, like 192.168.0.10.');
}

export function parseWifiAdapterForm({ name, host, port }) {
  return parseFields({
    name: () => name.trim() || 'Wi-Fi adapter',
    host: () => parseHost(host),
    port: () => parseNumber(port, { min: 1, max: 65535, isInteger: true }),
  });
}
