import { PROTOCOLS } from '../../src/services/adapter/protocols';
import { parseHexBytes } from '../../src/utils/hex';
import { formatMessage } from './busFrames';

const OBD_COMMAND = /^((?:[\dA-F]{2})+)([\dA-F])?$/;
const IGNORED_AT_COMMAND = /^(L0|H1|SP0|FE|AT[012]|ST[\dA-F]{2}|FCS[HDM][\dA-F]+)$/;
/** Without ATCRA, an 11-bit CAN adapter hears only the OBD response identifiers. */
const DEFAULT_RECEIVE_FILTER = /^7E[89A-F]$/;

/**
 * An ELM327 in front of a simulated vehicle. `respond(command)` returns the reply without the
 * prompt. A clone rejects response counts and transmits only the first PID of a request.
 */
export function createElm327Simulator(vehicle, { isClone = false } = {}) {
  const protocol = PROTOCOLS[vehicle.protocolId];
  const banner = isClone ? 'ELM327 v1.5' : 'ELM327 v2.2';
  const defaultSettings = {
    hasEcho: true,
    separator: ' ',
    header: protocol.broadcastHeader,
    receiveFilter: null,
    maxRequestLength: 7,
    isBusKnown: false,
  };
  let settings = { ...defaultSettings };

  function getSettingChange(command) {
    if (command.startsWith('SH')) return { header: command.slice(2) };
    if (command.startsWith('CRA')) return { receiveFilter: command.slice(3) };
    if (IGNORED_AT_COMMAND.test(command)) return {};
    return {
      E0: { hasEcho: false },
      S0: { separator: '' },
      AR: { receiveFilter: null },
      AL: { maxRequestLength: 8 },
      NL: { maxRequestLength: 7 },
    }[command];
  }

  function reset() {
    settings = { ...defaultSettings };
  }

  function runAtCommand(command) {
    if (command === 'Z') reset();
    if (command === 'Z' || command === 'I') return banner;
    if (command === 'RV') return `${vehicle.model.getState().voltage.toFixed(1)}V`;
    if (command === 'DPN') return `A${settings.isBusKnown ? protocol.id : 0}`;
    const change = getSettingChange(command);
    Object.assign(settings, change);
    return change ? 'OK' : '?';
  }

  function isReceived({ ecu }) {
    if (protocol.idLength !== 3) return true;
    return settings.receiveFilter
      ? ecu === settings.receiveFilter
      : DEFAULT_RECEIVE_FILTER.test(ecu);
  }

  function runRequest(command) {
    const [, requestText, countDigit] = OBD_COMMAND.exec(command) ?? [];
    if (
      !requestText ||
      requestText.length > 2 * settings.maxRequestLength ||
      (isClone && countDigit)
    )
      return '?';
    const searchLines = settings.isBusKnown ? [] : ['SEARCHING...'];
    if (!settings.isBusKnown && !vehicle.model.getState().isIgnitionOn)
      return 'SEARCHING...\rUNABLE TO CONNECT';
    settings.isBusKnown = true;

    const request = parseHexBytes(
      isClone && requestText.startsWith('01') ? requestText.slice(0, 4) : requestText,
    );
    const isPhysical = settings.header !== protocol.broadcastHeader;
    const lines = vehicle
      .handleRequest(request, isPhysical ? settings.header : null)
      .filter(isReceived)
      .flatMap((response) =>
        formatMessage({ protocol, isPhysical, separator: settings.separator, ...response }),
      )
      .slice(0, countDigit ? parseInt(countDigit, 16) : Infinity);
    return [...searchLines, ...(lines.length > 0 ? lines : ['NO DATA'])].join('\r');
  }

  function respond(command) {
    const echo = settings.hasEcho ? `${command}\r` : '';
    return echo + (command.startsWith('AT') ? runAtCommand(command.slice(2)) : runRequest(command));
  }

  return { respond, reset };
}
