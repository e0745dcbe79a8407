import { createSubscriptionGroup } from '../../utils/observable';

/**
 * Serves items that have `inputs`: demand for the item becomes demand for its inputs. An item with
 * `compute(values)` is also published, on each sample of its first input. `compute` returns a
 * number or a condition.
 */
export function startDerivedItems({ bus, catalog }) {
  /** For each item, the `{ item, demandKey, subscriptions }` that were last applied. */
  const bindings = new Map();

  function publishItem({ id, inputs, compute }, timestampMs) {
    const samples = inputs.map(({ itemId }) => bus.getFreshSample(itemId));
    const missingIndex = samples.indexOf(null);
    if (missingIndex >= 0) {
      const reading = bus.getReading(inputs[missingIndex].itemId);
      if (reading.text) bus.setCondition(id, reading);
      return;
    }
    const result = compute(samples.map(({ value }) => value));
    if (typeof result === 'number') bus.publish(id, timestampMs, result);
    else bus.setCondition(id, result);
  }

  function subscribeToInputs(item) {
    const demands = bus.listDemands(item.id);
    const subscriptions = item.inputs.flatMap(({ itemId, maxRateHz = Infinity }) =>
      demands.map(({ rateHz, priority }) =>
        bus.subscribe(itemId, { rateHz: Math.min(rateHz, maxRateHz), priority }),
      ),
    );
    if (!item.compute || demands.length === 0) return subscriptions;
    const trigger = bus.subscribe(item.inputs[0].itemId, {
      onSample: ({ timestampMs }) => publishItem(item, timestampMs),
      onCondition: (condition) => bus.setCondition(item.id, condition),
    });
    return [...subscriptions, trigger];
  }

  function updateItem(itemId) {
    const item = catalog.getAvailableItem(itemId);
    const demandKey = JSON.stringify(bus.listDemands(itemId));
    const binding = bindings.get(itemId) ?? { subscriptions: createSubscriptionGroup() };
    // Without this check, each level of nested inputs would multiply the number of updates.
    if (binding.item === item && binding.demandKey === demandKey) return;
    bindings.set(itemId, { ...binding, item, demandKey });
    binding.subscriptions.replace(item?.inputs ? subscribeToInputs(item) : []);
  }

  bus.onDemandChange(updateItem);
  catalog.state.subscribe(() => bus.listDemandedItemIds().forEach(updateItem));
}
