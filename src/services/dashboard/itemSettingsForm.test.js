import { buildItemDisplay } from '../../utils/itemDisplay';
import { getUnit } from '../../utils/units';
import { changeFormUnit, createItemSettingsForm, parseItemSettingsForm } from './itemSettingsForm';

function createForm(baseUnit, limitTexts) {
  const display = buildItemDisplay(
    { baseUnit, min: 0, max: 100, resolution: 1, rateHz: 1 },
    {},
    'us',
  );
  const fields = Object.entries(limitTexts).map(([side, text]) => [side, { text, limit: null }]);
  return {
    unit: display.unit,
    form: { ...createItemSettingsForm(display), ...Object.fromEntries(fields) },
  };
}

test('keeps the physical limit when the unit changes', () => {
  const { form, unit } = createForm('kPa', { high: '25' });

  const changedForm = changeFormUnit(form, unit, 'bar');

  expect(changedForm.high.text).toBe('1.724');
  expect(parseItemSettingsForm(changedForm, getUnit('bar')).config.alarmLimits).toEqual([
    { side: 'high', value: 25, unitId: 'psi' },
  ]);
});

test('turns a low mpg limit into a high L/100 km limit', () => {
  const { form, unit } = createForm('kmPerL', { low: '10' });

  expect(changeFormUnit(form, unit, 'LPer100Km')).toMatchObject({
    low: { text: '' },
    high: { text: '23.52' },
  });
});

test('refuses a high limit that is not above the low limit', () => {
  const { form, unit } = createForm('kPa', { low: '20', high: '10' });

  expect(parseItemSettingsForm(form, unit).errors).toEqual({
    high: '“Above” must be higher than “Below”.',
  });
});
