import descriptions from '../../constants/troubleCodes.json';

const SYSTEM_NAMES = { P: 'Powertrain', C: 'Chassis', B: 'Body', U: 'Network' };

export function describeCode(code) {
  return descriptions[code] ?? `${SYSTEM_NAMES[code[0]]} code. Glowplug has no description for it.`;
}
