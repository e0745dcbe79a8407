import { groupBy } from '../../utils/collections';
import { createObservable } from '../../utils/observable';
import { ignoreLinkError } from '../adapter/LinkError';
import { createPoller } from './poller';
import { createPollPlanner } from './pollPlanner';
import { selectTargets } from './pollRequest';
import { createPollTarget, getTargetKey, isPaused, resumeTarget } from './pollTarget';
import { createThroughputMeter } from './throughputMeter';

/** Polls the demanded items of one session. Each reply triggers the next request. */
function startPollLoop({ session, bus, catalog, clock, onRateLimit }) {
  const planner = createPollPlanner();
  const poller = createPoller({ session, bus, clock });
  const meter = createThroughputMeter({
    startMs: clock.getMonotonicMs(),
    getDemandHz: planner.getDemandHz,
    onMeasurement: onRateLimit,
  });
  const targetsByKey = new Map();
  let hasDemandChanged = true;
  let isStopped = false;
  let endIdleWait = null;

  function updateDemands() {
    const items = bus
      .listDemandedItemIds()
      .map(catalog.getAvailableItem)
      .filter((item) => item?.request);
    const demandsByTarget = new Map();
    for (const target of targetsByKey.values()) target.items = [];
    for (const [key, targetItems] of groupBy(items, getTargetKey)) {
      if (!targetsByKey.has(key)) targetsByKey.set(key, createPollTarget(targetItems[0], session));
      const target = Object.assign(targetsByKey.get(key), { items: targetItems });
      demandsByTarget.set(
        target,
        targetItems.flatMap(({ id }) => bus.listDemands(id)),
      );
    }
    planner.setDemands(demandsByTarget, clock.getMonotonicMs());
    hasDemandChanged = false;
  }

  function waitUntilDue(nowMs) {
    return new Promise((resolve) => {
      const delayMs = Math.ceil(planner.getNextDueMs() - nowMs);
      const cancelTimeout = Number.isFinite(delayMs) ? clock.startTimeout(resolve, delayMs) : null;
      endIdleWait = () => {
        cancelTimeout?.();
        resolve();
      };
    });
  }

  async function runLoop() {
    let currentHeader = null;
    while (!isStopped) {
      if (hasDemandChanged) updateDemands();
      const startMs = clock.getMonotonicMs();
      const dueClaims = planner.listDueClaims(startMs, currentHeader);
      if (dueClaims.length === 0) {
        await waitUntilDue(startMs);
        continue;
      }
      const targets = selectTargets(dueClaims, session.capabilities);
      const answerCount = await poller.poll(targets);
      const endMs = clock.getMonotonicMs();
      if (targets[0].request !== 'ATRV') currentHeader = targets[0].header;
      planner.recordPoll(dueClaims[0], targets, startMs, endMs);
      meter.recordPoll(startMs, endMs, answerCount);
    }
  }

  runLoop().catch(ignoreLinkError);

  return {
    refreshDemands() {
      hasDemandChanged = true;
      endIdleWait?.();
    },
    /** Applies at once, so that a reply in transit is not published for a deleted or edited item. */
    refreshItems() {
      updateDemands();
      endIdleWait?.();
    },
    resumePausedItems() {
      for (const target of [...targetsByKey.values()].filter(isPaused)) {
        resumeTarget(target);
        target.items.forEach(({ id }) => bus.setCondition(id, null));
      }
      endIdleWait?.();
    },
    stop() {
      isStopped = true;
      endIdleWait?.();
    },
  };
}

/** Turns demand on the sample bus into polls. `limitedRateHz` is set while the adapter is saturated. */
export function createScheduler({ platform, connection, bus, catalog }) {
  const state = createObservable({ limitedRateHz: null });
  const onRateLimit = (limitedRateHz) => state.setState({ limitedRateHz });
  let loop = null;

  connection.state.subscribeToKeys(['session'], ({ session }) => {
    loop?.stop();
    onRateLimit(null);
    if (!session) catalog.listVehicleItemIds().forEach(bus.interrupt);
    loop = session && startPollLoop({ session, bus, catalog, clock: platform.clock, onRateLimit });
  });
  bus.onDemandChange(() => loop?.refreshDemands());
  catalog.state.subscribe(() => loop?.refreshItems());

  return { state, resumePausedItems: () => loop?.resumePausedItems() };
}
