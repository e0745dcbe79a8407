import { listIndexes } from '../../../utils/collections';
import { measureMeans } from './measureMeans';

export const BALANCE_LIMIT_MM3 = 4;
export const BALANCE_ITEM_IDS = listIndexes(8).map((index) => `balanceRate${index + 1}`);
const MEASUREMENT = { itemIds: BALANCE_ITEM_IDS, durationMs: 30000 };

export async function runInjectorBalance(context) {
  context.reportProgress({}, MEASUREMENT.durationMs);
  const ratesMm3 = await measureMeans(context, MEASUREMENT);
  if (ratesMm3.includes(null))
    return { status: 'failed', message: 'The truck did not report all eight balance rates.' };

  const outliers = ratesMm3.flatMap((rateMm3, index) =>
    Math.abs(rateMm3) > BALANCE_LIMIT_MM3 ? [index + 1] : [],
  );
  const message =
    outliers.length === 0
      ? `All eight are within ±${BALANCE_LIMIT_MM3} mm³.`
      : `Outside ±${BALANCE_LIMIT_MM3} mm³: cylinder ${outliers.join(', ')}.`;
  return { status: 'success', message, hasFinding: outliers.length > 0, result: { ratesMm3 } };
}
