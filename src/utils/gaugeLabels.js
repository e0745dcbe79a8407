import { formatSignificant } from './formatting';
import { computeFraction } from './scales';

const DIGIT_WIDTH_RATIO = 0.6;

/** Lists `{ fraction, text }` for evenly spaced ticks whose labels total at most `maxCharacterCount`. */
export function listTickLabels({ axis, scaleExponent }, maxCharacterCount) {
  const labels = axis.ticks.map((tick) => ({
    fraction: computeFraction(tick, axis),
    text: formatSignificant(tick / 10 ** scaleExponent),
  }));
  const intervalCount = labels.length - 1;
  const labelLength = Math.max(2, ...labels.map(({ text }) => text.length)) + 1;
  const fits = (stride) =>
    (Math.floor(intervalCount / stride) + 1) * labelLength <= maxCharacterCount;
  const strides = [1, 2, 3, 4].filter(fits);
  const labelsLastTick = (stride) => intervalCount % stride === 0;
  const stride = strides.find(labelsLastTick) ?? strides[0] ?? intervalCount;
  return labels.filter((_, index) => index % stride === 0);
}

/** Returns the largest font size, up to `maxFontSize`, at which `text` fits into `width`. */
export function fitFontSize(text, width, maxFontSize) {
  return Math.floor(Math.min(maxFontSize, width / (text.length * DIGIT_WIDTH_RATIO)));
}
