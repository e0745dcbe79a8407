const OUTPUT_DIRECTORY = 'screenshots/all';
/** The simulator's strip above the app, which is cropped out. */
const STRIP_HEIGHT = 28;
const SETTLING_MS = 250;

const PORTRAIT_SIZES = [
  { width: 320, height: 568 },
  { width: 390, height: 844 },
];
const ALL_SIZES = [{ width: 844, height: 390 }, ...PORTRAIT_SIZES];

/** Saves the current state at each size, in light and dark. */
async function captureState(page, name, sizes = PORTRAIT_SIZES, croppedHeight = STRIP_HEIGHT) {
  for (const { width, height } of sizes) {
    await page.setViewportSize({ width, height: height + croppedHeight });
    for (const colorScheme of ['light', 'dark']) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(SETTLING_MS);
      const path = `${OUTPUT_DIRECTORY}/${width}x${height}-${colorScheme}/${name}.png`;
      await page.screenshot({ path, clip: { x: 0, y: croppedHeight, width, height } });
    }
  }
}

module.exports = { ALL_SIZES, captureState };
