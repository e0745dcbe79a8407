export const ITEM_CATEGORIES = {
  custom: { name: 'Custom', icon: 'function-variant', tone: 'purple' },
  engine: { name: 'Engine', icon: 'engine', tone: 'accent' },
  driving: { name: 'Driving', icon: 'speedometer', tone: 'accent' },
  air: { name: 'Air and turbo', icon: 'car-turbocharger', tone: 'teal' },
  temperature: { name: 'Temperatures', icon: 'thermometer', tone: 'warning' },
  fuel: { name: 'Fuel', icon: 'gas-station', tone: 'purple' },
  transmission: { name: 'Transmission', icon: 'car-shift-pattern', tone: 'teal' },
  electrical: { name: 'Electrical', icon: 'car-battery', tone: 'warning' },
  trip: { name: 'Economy and trip', icon: 'map-marker-distance', tone: 'success' },
  emissions: { name: 'Emissions', icon: 'leaf', tone: 'success' },
  phone: { name: 'GPS and motion', icon: 'crosshairs-gps', tone: 'accent' },
  headset: { name: 'Headset', icon: 'head-lightbulb', tone: 'purple' },
};
