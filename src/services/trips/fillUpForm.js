import { InputError, parseFields } from '../../utils/InputError';
import { parseNumber } from '../../utils/parseNumber';

const VOLUME_LIMITS = { min: 0.1, max: 1000 };
const MIN_CORRECTION = 0.25;
const MAX_CORRECTION = 4;

/** Derives `fuelCorrection` from the fuel that was pumped and the fuel that the app counted. */
export function parseFillUpForm({ counted, pumped }, currentCorrection) {
  const result = parseFields({
    counted: () => parseNumber(counted, VOLUME_LIMITS),
    pumped(parsed) {
      const correction = (currentCorrection * parseNumber(pumped, VOLUME_LIMITS)) / parsed.counted;
      if (correction < MIN_CORRECTION || correction > MAX_CORRECTION) {
        throw new InputError(
          'These amounts are too far apart. Check that both cover the same tank.',
        );
      }
      return correction;
    },
  });
  return { ...result, values: { fuelCorrection: result.values.pumped } };
}
