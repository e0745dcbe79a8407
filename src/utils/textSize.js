/** An upper estimate of the width of a bold tabular digit in a system font, in em. */
const DIGIT_WIDTH_RATIO = 0.68;

export function estimateTextWidth(text, fontSize) {
  return text.length * DIGIT_WIDTH_RATIO * fontSize;
}

/** Returns the largest font size, up to `maxFontSize`, at which `text` fits into `width`. */
export function fitFontSize(text, width, maxFontSize) {
  return Math.floor(Math.min(maxFontSize, width / estimateTextWidth(text, 1)));
}
