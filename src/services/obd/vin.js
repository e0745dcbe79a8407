import { groupBy } from '../../utils/collections';

const VIN_PATTERN = /^[A-HJ-NPR-Z\d]{17}$/;
const YEAR_CODES = 'ABCDEFGHJKLMNPRSTVWXY123456789';
const FIRST_OBD_YEAR = 1996;
const GM_FULL_SIZE_TRUCK = /^[123]G[BCDT].[CK]/;

/** GM reuses engine codes, so a code identifies a Duramax only in these model years. */
const DURAMAX_ENGINES = [
  { profile: 'LLY', engineCode: '2', yearCodes: '456' },
  { profile: 'LBZ', engineCode: 'D', yearCodes: '67' },
  { profile: 'LLM', engineCode: '6', yearCodes: '789A' },
];

/** CAN sends one message and legacy buses send five. The third byte orders them. */
function joinVinMessages(messages) {
  const characterCodes = [...messages]
    .sort((first, second) => first.bytes[2] - second.bytes[2])
    .flatMap(({ bytes }) => bytes.slice(3))
    .filter((code) => code !== 0);
  return String.fromCharCode(...characterCodes);
}

/** Returns the VIN from the responses to 0902, or null. */
export function decodeVin(messages) {
  const candidates = [
    ...groupBy(messages, ({ ecu }) => ecu).values(),
    ...messages.map((message) => [message]),
  ];
  return candidates.map(joinVinMessages).find((vin) => VIN_PATTERN.test(vin)) ?? null;
}

/** Year codes repeat every 30 years. North American light vehicles mark 2010 on with a letter. */
function decodeModelYear(vin, currentYear) {
  const codeIndex = YEAR_CODES.indexOf(vin[9]);
  if (codeIndex < 0) return null;
  const earlierYear = 1980 + codeIndex;
  const laterYear = earlierYear + YEAR_CODES.length;
  const isMarkedAsLater = /[A-Z]/.test(vin[6]) && laterYear <= currentYear + 1;
  return earlierYear < FIRST_OBD_YEAR || isMarkedAsLater ? laterYear : earlierYear;
}

export function decodeProfile(vin) {
  if (!vin || !GM_FULL_SIZE_TRUCK.test(vin)) return 'generic';
  const engine = DURAMAX_ENGINES.find(
    ({ engineCode, yearCodes }) => vin[7] === engineCode && yearCodes.includes(vin[9]),
  );
  return engine?.profile ?? 'generic';
}

/** Returns `{ profile, modelYear }`. A null VIN is a generic vehicle of unknown year. */
export function identifyVin(vin, currentYear) {
  return { profile: decodeProfile(vin), modelYear: vin ? decodeModelYear(vin, currentYear) : null };
}
