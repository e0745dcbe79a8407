import { listTickLabels } from './gaugeLabels';
import { computeGaugeAxis } from './scales';

test.each([
  [0, 100, 18, '0 2 4 6 8 10'],
  [0, 100, 13, '0 5 10'],
  [0, 120, 13, '0 4 8 12'],
  [0, 140, 18, '0 7 14'],
  [-50, 300, 18, '−5 30'],
  [0, 100, 6, '0 10'],
])(
  'labels an axis from %d to %d within %d characters as %s',
  (min, max, characterCount, expected) => {
    const display = { axis: computeGaugeAxis(min, max), scaleExponent: 1 };

    const labels = listTickLabels(display, characterCount);

    expect(labels.map(({ text }) => text).join(' ')).toBe(expected);
  },
);
