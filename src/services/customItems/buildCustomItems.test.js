import { VEHICLES } from '../../../dev/simulator/vehicles';
import { advanceTime, startConnectedRuntime } from '../../../tests/support/testRuntime';
import { addCustomItems, deleteCustomItems } from '../../store/customItemsSlice';
import { formatValueWithUnit } from '../../utils/itemDisplay';
import { planImport } from './planImport';

/** Imports `rows` with the ids 1, 2 and so on, and polls the last one. */
async function pollLastRow(rows, options) {
  const runtime = await startConnectedRuntime(options);
  runtime.setVehicleState({ transmissionDegC: 80, coolantDegC: 90 });
  let itemCount = 0;
  const entries = planImport(rows.join('\n'), {
    existingItems: [],
    createId: () => String(++itemCount),
  });
  runtime.store.dispatch(addCustomItems(entries.map(({ definition }) => definition)));
  const itemId = String(itemCount);
  runtime.commands.length = 0;
  runtime.collectSamples(itemId);
  await advanceTime(1000);
  return {
    ...runtime,
    text: formatValueWithUnit(
      runtime.bus.getReading(itemId).value,
      runtime.catalog.getDisplay(itemId),
    ),
  };
}

test.each([
  ['converts a recognized unit', ['Fluid,,221940,A-40,0,150,C,7E2'], '176 °F'],
  ['keeps an unrecognized unit', ['Raw,,221940,A,0,255,counts,7E2'], '120 counts'],
  ['keeps a unit that no unit system uses', ['Raw,,221940,A,0,255,mV,7E2'], '120 mV'],
  ['reads a standard PID without a header', ['Water,,0105,A-40,0,150,degC,Auto'], '194 °F'],
  [
    'passes VAL{} in the unit of the referenced item',
    ['Fluid,,221940,(A-40)*1.8+32,0,300,F,TCM', 'Margin,,,200-VAL{Fluid},0,100,,'],
    '24.0',
  ],
  [
    'mixes reply bytes with VAL{}',
    ['Water,,0105,A,0,255,,', 'Gap,,221940,VAL{Water}-A,0,100,,7E2'],
    '10.0',
  ],
  ['has no value when the reply lacks a byte', ['Long,,221940,A*256+B,0,255,,7E2'], '—'],
])('a custom item %s', async (_, rows, expectedText) => {
  expect((await pollLastRow(rows)).text).toBe(expectedText);
});

test('addresses a TCM row for Class 2 on an LLY', async () => {
  const { commands } = await pollLastRow(['Fluid,,221940,A-40,0,150,C,TCM'], {
    vehicle: VEHICLES.lly,
  });

  expect(commands).toEqual(expect.arrayContaining(['ATSH6C18F1', '22194001']));
});

test('never sends a CAN header on another bus', async () => {
  const { commands } = await pollLastRow(['Fluid,,221940,A-40,0,150,C,7E2'], {
    vehicle: VEHICLES.lly,
  });

  expect(commands).not.toContain('ATSH7E2');
});

test('a recording stays readable after its item is deleted', async () => {
  const { recorder, recordings, store } = await pollLastRow(['Fluid,,221940,A-40,0,150,C,7E2']);
  await recorder.startRecording();
  await advanceTime(1010);

  store.dispatch(deleteCustomItems(['1']));
  await advanceTime(500);
  await recorder.stopRecording();

  expect((await recordings.get(1)).items).toContainEqual(
    expect.objectContaining({ label: 'Fluid', baseUnit: 'degC' }),
  );
});
