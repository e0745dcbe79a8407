import { getPhysicalHeader } from '../adapter/protocols';
import { findEcuForPid } from '../obd/ecus';
import { Condition } from '../telemetry/sampleBus';

/** Speed techniques. Each level includes those below it. */
export const Technique = { BROADCAST: 0, PHYSICAL: 1, COUNTED: 2, BATCHED: 3 };

export const MAX_FAILURE_COUNT = 3;
const PAUSE_DURATION_MS = 30000;
/** NO DATA costs a full adapter timeout, so a request that keeps returning it is polled slowly. */
const UNAVAILABLE_PERIOD_MS = 2000;
/** When a proven technique fails, link noise is the likelier cause, so it gets more attempts. */
const MAX_FALLBACK_COUNTS = { unproven: 2, proven: 5 };
const PROVEN_SUCCESS_COUNT = 10;
/** After this many replies, a target retries a proven technique that it gave up. */
const RETRY_SUCCESS_COUNT = 100;

export function getTargetKey({ header, request }) {
  return `${header ?? ''}:${request}`;
}

function getAddress(item, session) {
  const { protocol, capabilities } = session;
  if (item.header) return { header: item.header, ecu: item.ecu };
  const ecu = item.pid ? findEcuForPid(session, item.pid) : undefined;
  const isPhysical = capabilities.hasPhysicalAddressing && ecu !== undefined;
  return {
    header: (isPhysical && getPhysicalHeader(protocol, ecu)) || protocol.broadcastHeader,
    ecu,
  };
}

/** Creates the polling state of one request, which all items with that request share. */
export function createPollTarget(item, session) {
  return {
    request: item.request,
    /** Set for Mode 01 requests that are addressed from the support bitmaps. */
    pid: item.pid,
    receiveFilter: item.receiveFilter ?? null,
    /** An undefined `ecu` is bound to one responder by the first reply. */
    ...getAddress(item, session),
    items: [],
    maxTechnique: Technique.BATCHED,
    /** The highest proven technique that was given up, or null. */
    retryTechnique: null,
    /** `{ dataLength, frameCount, messageCount }` of a reply that no response count cut short. */
    replyShape: null,
    failureCount: 0,
    errorCount: 0,
    fallbackCount: 0,
    /** Replies to regular attempts since `maxTechnique` was set. */
    successCount: 0,
    suspendedUntilMs: 0,
  };
}

/** The last attempt before a target is paused or slowed uses no speed technique. */
export function isFallbackAttempt(target) {
  return target.failureCount === MAX_FAILURE_COUNT - 1;
}

export function getTechnique(target) {
  if (isFallbackAttempt(target)) return Technique.BROADCAST;
  if (!target.replyShape) return Math.min(target.maxTechnique, Technique.PHYSICAL);
  return Math.min(
    target.maxTechnique,
    target.errorCount > 0 ? Technique.COUNTED : Technique.BATCHED,
  );
}

function setMaxTechnique(target, maxTechnique) {
  Object.assign(target, { maxTechnique, fallbackCount: 0, successCount: 0 });
}

/** A target that repeatedly answers only the fallback attempt gives up its highest technique. */
export function recordSuccess(target) {
  target.fallbackCount = isFallbackAttempt(target) ? target.fallbackCount + 1 : 0;
  if (!isFallbackAttempt(target)) target.successCount++;
  const isProven = target.successCount >= PROVEN_SUCCESS_COUNT;
  if (target.fallbackCount >= MAX_FALLBACK_COUNTS[isProven ? 'proven' : 'unproven']) {
    if (isProven) target.retryTechnique ??= target.maxTechnique;
    setMaxTechnique(target, Math.max(Technique.BROADCAST, target.maxTechnique - 1));
  } else if (target.retryTechnique !== null && target.successCount >= RETRY_SUCCESS_COUNT) {
    setMaxTechnique(target, target.retryTechnique);
    target.retryTechnique = null;
  }
  target.failureCount = 0;
  target.errorCount = 0;
}

/** Records NO DATA or a refusal. Returns the condition of the target's items. */
export function recordUnavailable(target, nowMs) {
  target.failureCount++;
  target.errorCount = 0;
  if (target.failureCount >= MAX_FAILURE_COUNT)
    target.suspendedUntilMs = nowMs + UNAVAILABLE_PERIOD_MS;
  return Condition.UNAVAILABLE;
}

/** Records "?", a timeout or a damaged reply. Returns the condition of the items, or null. */
export function recordError(target, nowMs) {
  target.failureCount++;
  target.errorCount++;
  if (!isPaused(target)) return null;
  target.suspendedUntilMs = nowMs + PAUSE_DURATION_MS;
  return Condition.PAUSED;
}

/** An error of a multi-PID request identifies no target, so it leads only to a fallback attempt. */
export function recordBatchError(target) {
  target.failureCount = Math.min(target.failureCount + 1, MAX_FAILURE_COUNT - 1);
}

export function isPaused(target) {
  return target.errorCount >= MAX_FAILURE_COUNT;
}

export function resumeTarget(target) {
  Object.assign(target, { failureCount: 0, errorCount: 0, suspendedUntilMs: 0 });
}
