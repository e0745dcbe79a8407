const ALARM_MIN_RATE_HZ = 1;
/** How far, in virtual time, a request may move ahead to avoid a header switch. */
const SAME_HEADER_LEAD_MS = 100;
/** Bounds the adapter time that timers or other items can accumulate while the other is idle. */
const MAX_TIMER_BALANCE_MS = 200;

const compareDueTime = (first, second) => first.dueMs - second.dueMs;
const compareVirtualTime = (first, second) => first.virtualMs - second.virtualMs;

/** Returns the highest rate of each priority. An alarm is a normal demand with a guaranteed floor. */
function mergeDemands(demands) {
  const rates = new Map();
  const raiseRate = (priority, rateHz) =>
    rates.set(priority, Math.max(rates.get(priority) ?? 0, rateHz));
  for (const { priority, rateHz } of demands) {
    if (priority === 'alarm') raiseRate('normal', rateHz);
    raiseRate(priority, priority === 'alarm' ? Math.min(rateHz, ALARM_MIN_RATE_HZ) : rateHz);
  }
  return rates;
}

/**
 * Decides which request is polled next. A target (one request) has one claim per priority.
 *
 * Of the claims that are due, interlocks come first, then alarm floors, then timers while they have
 * used at most half of the adapter's time. The rest share what remains by fair queueing: each poll
 * advances a claim's virtual time by its period, so an overload scales all rates by one factor.
 */
export function createPollPlanner() {
  let claims = [];
  let virtualNowMs = 0;
  let timerBalanceMs = 0;

  const getReadyTimeMs = ({ dueMs, target }) => Math.max(dueMs, target.suspendedUntilMs);

  /** Replaces the claims from a Map of target to `[{ rateHz, priority }]`. */
  function setDemands(demandsByTarget, nowMs) {
    const previousClaims = claims;
    claims = [...demandsByTarget].flatMap(([target, demands]) =>
      [...mergeDemands(demands)].map(([priority, rateHz]) => {
        const periodMs = 1000 / rateHz;
        const unchangedClaim = previousClaims.find(
          (claim) =>
            claim.target === target && claim.priority === priority && claim.periodMs === periodMs,
        );
        return (
          unchangedClaim ?? { target, priority, periodMs, dueMs: nowMs, virtualMs: virtualNowMs }
        );
      }),
    );
  }

  function preferHeader(sortedClaims, header) {
    const preferredClaim = sortedClaims.find(
      ({ target, virtualMs }) =>
        target.header === header && virtualMs <= sortedClaims[0].virtualMs + SAME_HEADER_LEAD_MS,
    );
    return preferredClaim ? [preferredClaim, ...sortedClaims] : sortedClaims;
  }

  /** Lists the due claims in order of service. A claim can appear twice. */
  function listDueClaims(nowMs, currentHeader) {
    const due = { interlock: [], alarm: [], timer: [], normal: [] };
    for (const claim of claims) {
      if (getReadyTimeMs(claim) <= nowMs) due[claim.priority].push(claim);
    }
    due.normal.sort(compareVirtualTime);
    virtualNowMs = Math.max(virtualNowMs, due.normal[0]?.virtualMs ?? 0);
    const normalClaims = preferHeader(due.normal, currentHeader);
    const timerClaims = due.timer.sort(compareDueTime);
    return [
      ...due.interlock.sort(compareDueTime),
      ...due.alarm.sort(compareDueTime),
      ...(timerBalanceMs >= 0
        ? [...timerClaims, ...normalClaims]
        : [...normalClaims, ...timerClaims]),
    ];
  }

  /** Accounts for one request that was sent for `leadClaim` and served all of `targets`. */
  function recordPoll(leadClaim, targets, startMs, endMs) {
    for (const claim of claims) {
      if (!targets.includes(claim.target)) continue;
      // Deadlines advance by the period, so timers that fire late do not lower the rate.
      claim.dueMs = Math.max(Math.min(claim.dueMs, startMs) + claim.periodMs, startMs);
      const virtualStartMs =
        claim === leadClaim ? Math.max(claim.virtualMs, virtualNowMs) : virtualNowMs;
      claim.virtualMs = virtualStartMs + claim.periodMs;
    }
    const durationMs = endMs - startMs;
    timerBalanceMs =
      leadClaim.priority === 'timer'
        ? Math.max(timerBalanceMs - durationMs, -MAX_TIMER_BALANCE_MS)
        : Math.min(timerBalanceMs + durationMs, MAX_TIMER_BALANCE_MS);
  }

  /** Returns the total rate that the targets that are not suspended ask for. */
  function getDemandHz(nowMs) {
    const rates = new Map();
    for (const { target, periodMs } of claims) {
      if (target.suspendedUntilMs > nowMs || target.failureCount > 0) continue;
      rates.set(target, Math.max(rates.get(target) ?? 0, 1000 / periodMs));
    }
    return [...rates.values()].reduce((sum, rateHz) => sum + rateHz, 0);
  }

  return {
    setDemands,
    listDueClaims,
    recordPoll,
    getDemandHz,
    /** Returns Infinity when there is no claim. */
    getNextDueMs: () => Math.min(...claims.map(getReadyTimeMs)),
  };
}
