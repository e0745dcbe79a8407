import units from '../../constants/units.json';

/** Spellings in shared files that differ from a unit's own label. */
const ALIASES = {
  degC: ['c', 'degc', 'celsius'],
  degF: ['f', 'degf', 'fahrenheit'],
  deg: ['deg', 'degrees'],
  kmh: ['kmh', 'kph'],
  mi: ['miles'],
  V: ['volt', 'volts'],
  A: ['amp', 'amps'],
  ohm: ['ohm', 'ohms'],
  Nm: ['nm'],
  lbFt: ['ft-lb', 'ft-lbs', 'ftlb', 'ftlbs', 'lbft'],
  percent: ['pct', 'percent'],
  s: ['sec', 'seconds'],
  h: ['hr', 'hrs', 'hours'],
  LPerH: ['lph', 'l/hr'],
  usGalPerH: ['gph', 'gal/hr'],
};
/** "g" is grams or gravity, and "m" is meters, miles or minutes. */
const AMBIGUOUS_SPELLINGS = ['g', 'm'];

/** U+FFFD is what the degree sign becomes in a file that a spreadsheet saved as Windows-1252. */
function normalizeSpelling(text) {
  return text
    .replace(/[º\uFFFD]/g, '°')
    .normalize('NFKC')
    .replace(/\s/g, '')
    .toLowerCase();
}

// A reciprocal unit cannot be a source unit, because its value of 0 has no base value.
const SOURCE_UNITS = units.filter(({ label, isReciprocal }) => label !== '' && !isReciprocal);
const UNITS_BY_SPELLING = new Map(
  SOURCE_UNITS.flatMap((unit) =>
    [normalizeSpelling(unit.label), ...(ALIASES[unit.id] ?? [])].map((spelling) => [
      spelling,
      unit,
    ]),
  ).reverse(),
);

/** Returns the unit that free text names, or undefined. Case matters only where it tells two apart. */
export function recognizeUnit(text) {
  const spelling = normalizeSpelling(text);
  if (AMBIGUOUS_SPELLINGS.includes(spelling)) return undefined;
  return SOURCE_UNITS.find(({ label }) => label === text) ?? UNITS_BY_SPELLING.get(spelling);
}
