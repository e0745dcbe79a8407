const SENSORS_PER_BANK = 4;

const nameBank = (subject) => (index) => `${subject}, bank ${index + 1}`;
const nameSensor = (subject) => (index) =>
  `${subject} ${(index % SENSORS_PER_BANK) + 1}, bank ${Math.floor(index / SENSORS_PER_BANK) + 1}`;
const EVAP_MONITORS = [
  'Evap leak, cap off',
  'Evap leak, 0.090 in',
  'Evap leak, 0.040 in',
  'Evap leak, 0.020 in',
  'Evap purge flow',
];

/** The standard monitor IDs of CAN, as `[firstId, idCount, getName(index)]`. */
const MONITOR_GROUPS = [
  [0x01, 16, nameSensor('Exhaust sensor')],
  [0x21, 4, nameBank('Catalyst')],
  [0x31, 4, nameBank('EGR')],
  [0x35, 4, nameBank('Valve timing')],
  [0x39, 5, (index) => EVAP_MONITORS[index]],
  [0x41, 16, nameSensor('Heater of exhaust sensor')],
  [0x61, 4, nameBank('Heated catalyst')],
  [0x71, 4, (index) => `Secondary air ${index + 1}`],
  [0x81, 4, nameBank('Fuel system')],
  [0x85, 2, nameBank('Boost control')],
  [0x90, 2, nameBank('NOx adsorber')],
  [0x98, 2, nameBank('NOx catalyst')],
  [0xa1, 1, () => 'Misfire, all cylinders'],
  [0xa2, 12, (index) => `Misfire, cylinder ${index + 1}`],
  [0xb0, 2, nameBank('Particulate filter')],
];

const STANDARD_TEST_NAMES = {
  '01': 'Rich-to-lean threshold',
  '02': 'Lean-to-rich threshold',
  '03': 'Low voltage for switch time',
  '04': 'High voltage for switch time',
  '05': 'Rich-to-lean switch time',
  '06': 'Lean-to-rich switch time',
  '07': 'Lowest voltage',
  '08': 'Highest voltage',
  '09': 'Time between switches',
  '0A': 'Sensor period',
  '0B': 'Average misfires in ten drives',
  '0C': 'Misfires in the latest drive',
};

/** Returns the `{ title, detail }` of a Mode 06 test. Manufacturer-defined IDs appear as numbers. */
export function getTestName({ monitorId, testId, componentId }) {
  if (monitorId === null)
    return { title: `Manufacturer test $${testId}`, detail: `Component $${componentId}` };
  const monitorNumber = parseInt(monitorId, 16);
  const [firstId, , getName] =
    MONITOR_GROUPS.find(
      ([startId, idCount]) => monitorNumber >= startId && monitorNumber < startId + idCount,
    ) ?? [];
  return {
    title: getName?.(monitorNumber - firstId) ?? `Monitor $${monitorId}`,
    detail: STANDARD_TEST_NAMES[testId] ?? `Manufacturer test $${testId}`,
  };
}
