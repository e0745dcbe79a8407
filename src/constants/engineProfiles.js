/** Engine profiles by id. The id `LLM` is the engine that GM calls LMM. */
export const ENGINE_PROFILES = {
  LLY: { name: 'LLY', pickerName: 'LLY', description: '6.6 L Duramax, 2004 to 2006' },
  LBZ: { name: 'LBZ', pickerName: 'LBZ', description: '6.6 L Duramax, 2006 to 2007' },
  LLM: { name: 'LMM', pickerName: 'LMM (LLM)', description: '6.6 L Duramax, 2007 to 2010' },
  generic: { name: 'OBD-II', pickerName: 'Generic', description: 'Any other OBD-II vehicle' },
};

export function isDuramax(vehicle) {
  return Boolean(vehicle) && vehicle.profile !== 'generic';
}

export function formatVehicleName({ modelYear, profile }) {
  return [modelYear, ENGINE_PROFILES[profile].name].filter(Boolean).join(' ');
}
