import { useCallback, useState } from 'react';
import { useSelector } from 'react-redux';
import { OptionSheet } from '../../components/common/OptionSheet';
import { TRACE_TONES } from '../../constants/theme';
import { useServices } from '../../contexts/ServicesContext';
import { useItemDisplays } from '../../hooks/useItems';
import { useVehicleDispatch } from '../../hooks/useVehicleDispatch';
import { MAX_TRACE_COUNT } from '../../services/plots/viewport';
import { selectTraceItemIds, setTraces } from '../../store/dashboardsSlice';
import { removeDuplicates } from '../../utils/collections';

/** Returns `addTrace(itemId)`, and the sheet that asks which trace to replace when the plot is full. */
export function useAddTrace() {
  const { catalog, notices } = useServices();
  const dispatchForVehicle = useVehicleDispatch();
  const traces = useItemDisplays(useSelector(selectTraceItemIds));
  const [pendingItemId, setPendingItemId] = useState(null);

  const addTrace = useCallback(
    (itemId, replacedItemId) => {
      const itemIds = removeDuplicates([
        ...traces.map(({ item }) => (item.id === replacedItemId ? itemId : item.id)),
        itemId,
      ]);
      if (itemIds.length > MAX_TRACE_COUNT) return setPendingItemId(itemId);
      dispatchForVehicle(setTraces, { itemIds });
      notices.emit({ tone: 'success', message: `${catalog.getItem(itemId).label} is on the plot` });
    },
    [catalog, dispatchForVehicle, notices, traces],
  );

  const replaceTraceSheet = pendingItemId !== null && (
    <OptionSheet
      title="Replace which trace?"
      message={`The plot holds four. Choose one to make room for ${catalog.getItem(pendingItemId).label}.`}
      options={traces.map(({ item }, index) => ({
        value: item.id,
        label: item.label,
        icon: 'chart-line',
        tone: TRACE_TONES[index],
      }))}
      onSelect={(replacedItemId) => addTrace(pendingItemId, replacedItemId)}
      onClose={() => setPendingItemId(null)}
    />
  );

  return { addTrace, replaceTraceSheet };
}
