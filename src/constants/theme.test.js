import { PALETTES } from './theme';

function computeLuminance(color) {
  const [red, green, blue] = color
    .match(/\w\w/g)
    .map((channel) => parseInt(channel, 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrast(colors) {
  const luminances = colors.map(computeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function listTextAndBackgroundPairs(palette) {
  const surfaces = [palette.background, palette.card, palette.control, palette.tabBar];
  const tonePairs = Object.values(palette.tones).flatMap(({ text, tint }) =>
    [...surfaces, tint].flatMap((surface) =>
      [text, palette.text, palette.secondaryText].map((color) => [color, surface]),
    ),
  );
  return [
    ...tonePairs,
    [palette.text, palette.selectedControl],
    [palette.onSolid, palette.tones.accent.solid],
    [palette.onSolid, palette.tones.error.solid],
  ];
}

test.each(['dark', 'light'])('all text in the %s palette meets WCAG AA contrast', (name) => {
  const pairs = listTextAndBackgroundPairs(PALETTES[name]);

  expect(pairs.filter((pair) => computeContrast(pair) < 4.5)).toEqual([]);
});
