import { listIndexes } from '../../utils/collections';

const EXHAUST_TEMPERATURE = ['exhaustTempB1S1', 'catalystTempB1S1'];
const RAIL_PRESSURE = ['railPressure', 'railPressureA'];
const THROTTLE = ['acceleratorPedal', 'acceleratorPedalD', 'throttlePosition'];

/** Each gauge is its style, then the items that can fill it in order of preference. */
const TEMPLATES = [
  {
    name: 'Daily',
    icon: 'road-variant',
    gauges: [
      ['analog', 'engineSpeed'],
      ['analog', 'vehicleSpeed'],
      ['analog', 'boost', 'engineLoad'],
      ['bar', 'transmissionTemperature', ...THROTTLE],
      ['digital', 'coolantTemperature'],
      ['bar', 'fuelLevel', 'intakeAirTemperature'],
      ['digital', 'adapterVoltage'],
    ],
  },
  {
    name: 'Towing',
    icon: 'truck-trailer',
    gauges: [
      ['analog', ...EXHAUST_TEMPERATURE, 'engineLoad'],
      ['analog', 'transmissionTemperature', 'oilTemp', 'intakeAirTemperature'],
      ['analog', 'coolantTemperature'],
      ['bar', 'boost', 'manifoldPressure'],
      ['digital', 'engineSpeed'],
      ['bar', 'oilPressure'],
      ['digital', 'converterSlip'],
    ],
  },
  {
    name: 'Performance',
    icon: 'flag-checkered',
    gauges: [
      ['analog', 'engineSpeed'],
      ['analog', 'boost', 'manifoldPressure'],
      ['analog', ...EXHAUST_TEMPERATURE, 'vehicleSpeed'],
      ['bar', ...RAIL_PRESSURE, 'timingAdvance'],
      ['bar', ...THROTTLE],
      ['digital', 'massAirFlow'],
      ['digital', 'intakeAirTemperature'],
    ],
  },
  {
    name: 'Turbo',
    icon: 'car-turbocharger',
    requiredItemId: 'vanePosition',
    gauges: [
      ['analog', 'boost'],
      ['bar', 'vanePosition'],
      ['bar', 'desiredVanePosition'],
      ['digital', 'manifoldPressure'],
      ['digital', 'desiredBoost'],
      ['digital', 'learnedVaneOpenOffset'],
      ['digital', 'learnedVaneClosedOffset'],
    ],
  },
  {
    name: 'Injectors',
    icon: 'needle',
    requiredItemId: 'balanceRate1',
    gauges: [
      ['bar', ...RAIL_PRESSURE],
      ['digital', 'injectionQuantity'],
      ...listIndexes(8).map((index) => ['bar', `balanceRate${index + 1}`]),
    ],
  },
];

/** Lists the ready-made pages as `{ name, icon, gauges: [{ itemId, gaugeStyle }] }`. Daily is first. */
export function listPageTemplates(catalog) {
  return TEMPLATES.filter(
    ({ requiredItemId }) => !requiredItemId || catalog.getAvailableItem(requiredItemId),
  )
    .map(({ name, icon, gauges }) => ({
      name,
      icon,
      gauges: gauges
        .map(([gaugeStyle, ...itemIds]) => ({
          gaugeStyle,
          itemId: itemIds.find(catalog.getAvailableItem),
        }))
        .filter(({ itemId }) => itemId),
    }))
    .filter(({ gauges }) => gauges.length > 0);
}
