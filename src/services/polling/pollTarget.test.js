import { PROTOCOLS } from '../adapter/protocols';
import {
  createPollTarget,
  getTechnique,
  isPaused,
  recordBatchError,
  recordError,
  recordSuccess,
  Technique,
} from './pollTarget';

function recordSuccesses(target, count) {
  for (let index = 0; index < count; index++) recordSuccess(target);
}

function createAnsweredTarget(successCount) {
  const target = createPollTarget(
    { request: '010C' },
    { protocol: PROTOCOLS[6], capabilities: {} },
  );
  target.replyShape = { dataLength: 2, frameCount: 1, messageCount: 1 };
  recordSuccesses(target, successCount);
  return target;
}

/** Records `count` times two failed batches and a successful fallback attempt. */
function recordFallbacks(target, count) {
  for (let index = 0; index < count; index++) {
    recordBatchError(target);
    recordBatchError(target);
    recordSuccess(target);
  }
}

test('errors of a shared request do not count toward a pause', () => {
  const target = createAnsweredTarget(1);

  recordBatchError(target);
  recordBatchError(target);
  recordError(target, 0);

  expect(isPaused(target)).toBe(false);
});

test('a target whose own request failed stays out of batches', () => {
  const target = createAnsweredTarget(1);

  recordError(target, 0);

  expect(getTechnique(target)).toBe(Technique.COUNTED);
});

test.each([
  ['gives up batching that never worked', 1, 2, Technique.COUNTED],
  ['keeps proven batching through a burst of errors', 20, 4, Technique.BATCHED],
  ['gives up proven batching that keeps failing', 20, 5, Technique.COUNTED],
])('%s', (_, successCount, fallbackCount, expectedTechnique) => {
  const target = createAnsweredTarget(successCount);

  recordFallbacks(target, fallbackCount);

  expect(getTechnique(target)).toBe(expectedTechnique);
});

test.each([
  ['retries proven batching after 100 replies without it', 20, 5, Technique.BATCHED],
  ['does not retry batching that never worked', 1, 2, Technique.COUNTED],
])('%s', (_, successCount, fallbackCount, expectedTechnique) => {
  const target = createAnsweredTarget(successCount);
  recordFallbacks(target, fallbackCount);

  recordSuccesses(target, 100);

  expect(getTechnique(target)).toBe(expectedTechnique);
});

test('does not retry batching again after a retry failed', () => {
  const target = createAnsweredTarget(20);
  recordFallbacks(target, 5);
  recordSuccesses(target, 100);

  recordFallbacks(target, 2);
  recordSuccesses(target, 100);

  expect(getTechnique(target)).toBe(Technique.COUNTED);
});
