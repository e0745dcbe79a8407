import { formatSignificant } from './formatting';
import { computeFraction } from './scales';

/** Lists `{ fraction, text }` for evenly spaced ticks whose labels total at most `maxCharacterCount`. */
export function listTickLabels({ axis, scaleExponent }, maxCharacterCount) {
  const buildLabel = (tick) => ({
    fraction: computeFraction(tick, axis),
    text: formatSignificant(tick / 10 ** scaleExponent),
  });
  const labels = axis.ticks.map(buildLabel);
  const labelLength = Math.max(2, ...labels.map(({ text }) => text.length));
  const maxLabelCount = maxCharacterCount / (labelLength + 1);
  const intervalCount = labels.length - 1;

  const stride = [1, 2, 3, 4].find(
    (divisor) => intervalCount % divisor === 0 && intervalCount / divisor + 1 <= maxLabelCount,
  );
  if (stride) return labels.filter((_, index) => index % stride === 0);

  const middle = buildLabel((axis.min + axis.max) / 2);
  const hasMiddle = maxLabelCount >= 3 && middle.text.length <= labelLength;
  return hasMiddle ? [labels[0], middle, labels.at(-1)] : [labels[0], labels.at(-1)];
}
