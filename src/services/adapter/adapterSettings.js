import { formatHex } from '../../utils/hex';

/** How long the adapter waits for the vehicle. `timeoutUnits` are 4 ms each. */
export const Timing = {
  /** CAN ECUs must reply within 50 ms, which bounds the wait of clones that ignore ATAT2. */
  FAST_CAN: { adaptiveMode: 2, timeoutUnits: 0x19 },
  FAST: { adaptiveMode: 2, timeoutUnits: 0x32 },
  DEFAULT: { adaptiveMode: 1, timeoutUnits: 0x32 },
  SLOW: { adaptiveMode: 1, timeoutUnits: 0xa0 },
  MAXIMUM: { adaptiveMode: 0, timeoutUnits: 0xff },
};

/** The AT commands that give each adapter setting a value. */
const COMMAND_BUILDERS = {
  header: (header) => [`ATSH${header}`],
  receiveFilter: (canId) => [canId ? `ATCRA${canId}` : 'ATAR'],
  flowControlHeader: (header) =>
    header ? [`ATFCSH${header}`, 'ATFCSD300000', 'ATFCSM1'] : ['ATFCSM0'],
  allowsLongMessages: (isAllowed) => [isAllowed ? 'ATAL' : 'ATNL'],
  adaptiveMode: (mode) => [`ATAT${mode}`],
  timeoutUnits: (units) => [`ATST${formatHex(units)}`],
};
const SETTING_NAMES = Object.keys(COMMAND_BUILDERS);

/** Returns the settings of an adapter after ATZ. */
export function getDefaultSettings(protocol) {
  return {
    header: protocol.broadcastHeader,
    receiveFilter: null,
    flowControlHeader: null,
    allowsLongMessages: false,
    ...Timing.DEFAULT,
  };
}

/** Lists `{ name, value, commands }` for each setting that `required` defines differently. */
export function listSettingChanges(current, required) {
  return SETTING_NAMES.filter(
    (name) => required[name] !== undefined && required[name] !== current[name],
  ).map((name) => ({
    name,
    value: required[name],
    commands: COMMAND_BUILDERS[name](required[name]),
  }));
}
