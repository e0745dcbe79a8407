import { startTestRuntime } from '../../../tests/support/testRuntime';
import { buildItemDisplay } from '../../utils/itemDisplay';
import { describeSampleCsv } from './sampleCsv';

function formatCsv(labels, samples) {
  const displays = labels.map((label) =>
    buildItemDisplay({ label, baseUnit: 'degC', min: 0, max: 100, resolution: 1 }, {}, 'metric'),
  );
  const window = { startMs: 0, endMs: 2000 };
  return describeSampleCsv({
    subject: 'plot',
    epochMs: 0,
    displays,
    window,
    originMs: 0,
    readSamples: () => samples,
  }).getChunk(0);
}

test('writes one row per timestamp, with an empty cell for no sample', async () => {
  const samples = [
    { timestampMs: 100, columnIndex: 0, value: -5 },
    { timestampMs: 100, columnIndex: 1, value: 20.5 },
    { timestampMs: 1250, columnIndex: 1, value: 21 },
  ];

  expect(await formatCsv(['Oil', 'Air, in'], samples)).toBe(
    '\uFEFFTime (s),Oil (°C),"Air, in (°C)"\r\n0.100,-5,20.5\r\n1.250,,21\r\n',
  );
});

test.each(['=1+1', '+A1', '-A1', '@SUM(A1)'])(
  'the label %s cannot become a spreadsheet formula',
  async (label) => {
    expect(await formatCsv([label], [])).toContain(`,"'${label} (°C)"`);
  },
);

test('a cancelled export stops reading and keeps no file', async () => {
  const { exporter, platform } = await startTestRuntime();
  const getChunk = jest.fn(() => {
    exporter.cancelExport();
    return 'text';
  });

  await exporter.exportFile({ fileName: 'log.csv', chunkCount: 100, getChunk });

  expect(getChunk).toHaveBeenCalledTimes(1);
  expect(platform.files.exportedFiles.size).toBe(0);
});
