import { listIndexes } from '../../utils/collections';
import { appendPoint, createSeries } from '../../utils/series';
import { buildTracePaths, decimateSeries } from '../../utils/tracePath';
import { getUnit } from '../../utils/units';
import { getReadingAt } from './plotFrame';
import { findSweep } from './scopeTrigger';
import { transformViewport } from './viewport';

function buildSeries(points) {
  const series = createSeries();
  points.forEach(([timestampMs, value, followsGap]) =>
    appendPoint(series, { timestampMs, value, followsGap }),
  );
  return series;
}

const SERIES_WITH_GAP = buildSeries([
  [0, 0],
  [10, 10],
  [50, 5, true],
  [60, 5],
]);

test('decimation keeps a peak of one sample', () => {
  const series = buildSeries(
    listIndexes(3000).map((index) => [index, index === 1234 ? 99 : index % 2]),
  );

  const { indexes } = decimateSeries(series, { startMs: 0, endMs: 3000 }, 100);

  expect(indexes).toContain(1234);
  expect(indexes).toHaveLength(200);
});

test('a gap breaks the line', () => {
  const window = { startMs: 0, endMs: 100 };
  const layout = {
    window,
    axis: { min: 0, max: 10 },
    unit: getUnit('kPa'),
    width: 100,
    height: 10,
  };

  const { line } = buildTracePaths(
    SERIES_WITH_GAP,
    decimateSeries(SERIES_WITH_GAP, window, 100),
    layout,
  );

  expect(line).toBe('M0 40L0 40L40 0M200 20L200 20L240 20');
});

test('the cursor reads no value inside a gap', () => {
  expect([8, 30].map((timeMs) => getReadingAt(SERIES_WITH_GAP, timeMs).value)).toEqual([
    10,
    undefined,
  ]);
});

test('a series keeps its newest points when it is full', () => {
  const series = buildSeries(listIndexes(40000).map((index) => [index, index]));

  expect([series.values[0], series.values[series.length - 1]]).toEqual([16384, 39999]);
});

test.each([
  ['rising', 0],
  ['falling', 1000],
])('a periodic signal stands still on a %s trigger', (edge, phaseMs) => {
  const series = buildSeries(
    listIndexes(400).map((index) => [index * 70, Math.sin((index * 70 * Math.PI) / 1000)]),
  );

  const phases = [20000, 21300, 25900].map((nowMs) => {
    const { window } = findSweep(series, { level: 0, edge, divisionMs: 500 }, nowMs);
    return (window.startMs + phaseMs) % 2000;
  });

  expect(phases).toEqual(Array(3).fill(expect.closeTo(1500, 0)));
});

test('zooming keeps the time under the focal point', () => {
  const viewport = transformViewport(
    { endMs: 60000, spanMs: 20000 },
    { scale: 2, focalFraction: 0.5 },
    { startMs: 0, endMs: 60000 },
  );

  expect(viewport).toEqual({ endMs: 55000, spanMs: 10000 });
});
