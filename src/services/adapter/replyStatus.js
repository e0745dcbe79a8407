export const ReplyStatus = {
  OK: 'ok',
  BANNER: 'banner',
  BUFFER_FULL: 'buffer_full',
  BUS_ERROR: 'bus_error',
  BUS_INIT_ERROR: 'bus_init_error',
  CAN_ERROR: 'can_error',
  DATA_ERROR: 'data_error',
  EMPTY: 'empty',
  LOW_POWER: 'low_power',
  MALFORMED: 'malformed',
  NEGATIVE_RESPONSE: 'negative_response',
  NO_DATA: 'no_data',
  NOT_SENT: 'not_sent',
  RESET: 'reset',
  STOPPED: 'stopped',
  TIMEOUT: 'timeout',
  UNABLE_TO_CONNECT: 'unable_to_connect',
  UNKNOWN_COMMAND: 'unknown_command',
};

// The patterns match a line in upper case with its spaces removed.
const STATUS_PATTERNS = [
  [/^OK$/, ReplyStatus.OK],
  [/^NODATA$/, ReplyStatus.NO_DATA],
  [/^\?($|WRONG)/, ReplyStatus.UNKNOWN_COMMAND],
  [/ELM32\d|^OBDIIV\d/, ReplyStatus.BANNER],
  [/LVRESET|^ERR\d\d$/, ReplyStatus.RESET],
  [/^(UNABLETOCONNECT|NOTCONNECTED)$/, ReplyStatus.UNABLE_TO_CONNECT],
  [/^BUSINIT.*ERROR$/, ReplyStatus.BUS_INIT_ERROR],
  [/^CANERROR$/, ReplyStatus.CAN_ERROR],
  [/^(BUSBUSY|BUSERROR|FBERROR)$/, ReplyStatus.BUS_ERROR],
  [/BUFFERFULL$/, ReplyStatus.BUFFER_FULL],
  [/(DATA|<RX)ERROR$/, ReplyStatus.DATA_ERROR],
  [/^STOPPED$/, ReplyStatus.STOPPED],
  [/^!?(ACT|LP)ALERT$/, ReplyStatus.LOW_POWER],
];

/** Returns the status that a line of adapter text reports. Unknown text is malformed. */
export function classifyTextLine(line) {
  return STATUS_PATTERNS.find(([pattern]) => pattern.test(line))?.[1] ?? ReplyStatus.MALFORMED;
}
