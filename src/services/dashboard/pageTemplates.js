import { BALANCE_ITEM_IDS } from '../procedures/tasks/injectorBalance';

const EXHAUST_TEMPERATURE = ['exhaustTempB1S1', 'catalystTempB1S1'];
const RAIL_PRESSURE = ['railPressure', 'railPressureA'];
const THROTTLE = ['acceleratorPedal', 'acceleratorPedalD', 'throttlePosition'];

/** An item has one style on every page. Items that are not listed are digital. */
const GAUGE_STYLES = {
  analog: ['engineSpeed', 'vehicleSpeed', 'boost', 'engineLoad', ...EXHAUST_TEMPERATURE],
  bar: [
    'transmissionTemperature',
    'fuelLevel',
    'oilPressure',
    'vanePosition',
    'desiredVanePosition',
    ...RAIL_PRESSURE,
    ...THROTTLE,
    ...BALANCE_ITEM_IDS,
  ],
};

/** Each slot lists the items that can fill it, in order of preference. */
const TEMPLATES = [
  {
    name: 'Daily',
    icon: 'road-variant',
    slots: [
      ['engineSpeed'],
      ['vehicleSpeed'],
      ['boost', 'engineLoad'],
      ['transmissionTemperature', ...THROTTLE],
      ['coolantTemperature'],
      ['fuelLevel', 'intakeAirTemperature'],
      ['adapterVoltage'],
    ],
  },
  {
    name: 'Towing',
    icon: 'truck-trailer',
    slots: [
      [...EXHAUST_TEMPERATURE, 'engineLoad'],
      ['boost', 'vehicleSpeed'],
      ['engineSpeed'],
      ['transmissionTemperature', 'oilTemp', 'intakeAirTemperature'],
      ['coolantTemperature'],
      ['oilPressure'],
      ['converterSlip'],
    ],
  },
  {
    name: 'Performance',
    icon: 'flag-checkered',
    slots: [
      ['engineSpeed'],
      ['boost', 'engineLoad'],
      [...EXHAUST_TEMPERATURE, 'vehicleSpeed'],
      [...RAIL_PRESSURE, 'timingAdvance'],
      THROTTLE,
      ['massAirFlow'],
      ['intakeAirTemperature'],
    ],
  },
  {
    name: 'Turbo',
    icon: 'car-turbocharger',
    requiredItemId: 'vanePosition',
    slots: [
      ['boost'],
      ['vanePosition'],
      ['desiredVanePosition'],
      ['manifoldPressure'],
      ['desiredBoost'],
      ['learnedVaneOpenOffset'],
      ['learnedVaneClosedOffset'],
    ],
  },
  {
    name: 'Injectors',
    icon: 'needle',
    requiredItemId: 'balanceRate1',
    slots: [RAIL_PRESSURE, ['injectionQuantity'], ...BALANCE_ITEM_IDS.map((itemId) => [itemId])],
  },
];

function createGauge(itemId) {
  return {
    itemId,
    gaugeStyle: Object.keys(GAUGE_STYLES).find((style) => GAUGE_STYLES[style].includes(itemId)),
  };
}

/** Lists the ready-made pages as `{ name, icon, gauges: [{ itemId, gaugeStyle }] }`. Daily is first. */
export function listPageTemplates({ getAvailableItem }) {
  return TEMPLATES.filter(
    ({ requiredItemId }) => !requiredItemId || getAvailableItem(requiredItemId),
  )
    .map(({ name, icon, slots }) => ({
      name,
      icon,
      gauges: slots.flatMap((itemIds) => itemIds.find(getAvailableItem) ?? []).map(createGauge),
    }))
    .filter(({ gauges }) => gauges.length > 0);
}
