import { useEffect, useMemo } from 'react';
import { useSelector } from 'react-redux';
import { useServices } from '../contexts/ServicesContext';
import { useIsVisible } from '../contexts/VisibilityContext';
import { selectItemConfigs } from '../store/dashboardsSlice';
import { selectUnitSystem } from '../store/settingsSlice';
import { buildItemDisplay } from '../utils/itemDisplay';
import { combineSubscriptions } from '../utils/observable';
import { useServiceState } from './useServiceState';

export function useAvailableItems() {
  return useServiceState(useServices().catalog, ({ availableItems }) => availableItems);
}

/** Returns the display (see buildItemDisplay) of each item. `items` must keep its identity. */
export function useDisplaysOf(items) {
  const itemConfigs = useSelector(selectItemConfigs);
  const unitSystem = useSelector(selectUnitSystem);
  return useMemo(
    () => items.map((item) => buildItemDisplay(item, itemConfigs[item.id], unitSystem)),
    [items, itemConfigs, unitSystem],
  );
}

/** Returns the displays of the catalog items among `itemIds`, which must keep its identity. */
export function useItemDisplays(itemIds) {
  const itemsById = useServiceState(useServices().catalog, (state) => state.itemsById);
  return useDisplaysOf(
    useMemo(() => itemIds.map((id) => itemsById.get(id)).filter(Boolean), [itemIds, itemsById]),
  );
}

export function useItemDisplay(itemId) {
  return useItemDisplays(useMemo(() => [itemId], [itemId]))[0];
}

/** Like `useItemDisplays`, and requests their samples while the screen is visible. */
export function useLiveItemDisplays(itemIds) {
  const { bus } = useServices();
  const isVisible = useIsVisible();
  const displays = useItemDisplays(itemIds);
  useEffect(() => {
    if (!isVisible) return undefined;
    return combineSubscriptions(
      displays.map(({ item, config }) => bus.subscribe(item.id, { rateHz: config.rateHz })),
    );
  }, [bus, displays, isVisible]);
  return displays;
}

export function useLiveItemDisplay(itemId) {
  return useLiveItemDisplays(useMemo(() => [itemId], [itemId]))[0];
}
