const CONTINUOUS_MONITORS = ['misfire', 'fuel_system', 'components'];

/** Monitor by bit of bytes C and D. Null marks a reserved bit. */
const MONITORS_BY_IGNITION = {
  spark: [
    'catalyst',
    'heated_catalyst',
    'evaporative_system',
    'secondary_air',
    null,
    'oxygen_sensor',
    'oxygen_sensor_heater',
    'egr_vvt',
  ],
  compression: [
    'nmhc_catalyst',
    'nox_aftertreatment',
    null,
    'boost_pressure',
    null,
    'exhaust_gas_sensor',
    'pm_filter',
    'egr_vvt',
  ],
};

function listMonitors(monitorIds, supportedBits, incompleteBits) {
  return monitorIds.flatMap((id, bitIndex) =>
    id && (supportedBits >> bitIndex) & 1
      ? [{ id, isComplete: !((incompleteBits >> bitIndex) & 1) }]
      : [],
  );
}

/**
 * Merges the responses to 0101 into `{ isMilOn, codeCount, ignition, monitors }`, or returns null
 * when there is none. A monitor is complete only if every ECU that supports it says so.
 */
export function decodeReadiness(messages) {
  const statuses = messages.map(({ bytes }) => bytes.slice(2)).filter((data) => data.length >= 4);
  if (statuses.length === 0) return null;
  const ignition = statuses.some(([, flags]) => flags & 0x08) ? 'compression' : 'spark';

  const completionById = new Map();
  for (const [, flags, supportedBits, incompleteBits] of statuses) {
    const monitors = [
      ...listMonitors(CONTINUOUS_MONITORS, flags, flags >> 4),
      ...listMonitors(MONITORS_BY_IGNITION[ignition], supportedBits, incompleteBits),
    ];
    for (const { id, isComplete } of monitors) {
      completionById.set(id, isComplete && completionById.get(id) !== false);
    }
  }

  return {
    isMilOn: statuses.some(([milAndCount]) => milAndCount & 0x80),
    codeCount: statuses.reduce((count, [milAndCount]) => count + (milAndCount & 0x7f), 0),
    ignition,
    monitors: [...completionById].map(([id, isComplete]) => ({ id, isComplete })),
  };
}
