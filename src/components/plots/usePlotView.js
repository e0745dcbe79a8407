import { useState } from 'react';
import { getDisplayRange, getReadingAt } from '../../services/plots/plotFrame';
import { findSweep } from '../../services/plots/scopeTrigger';
import { formatSignificant } from '../../utils/formatting';
import { catchInputError } from '../../utils/InputError';
import { computeMean } from '../../utils/math';
import { parseNumber } from '../../utils/parseNumber';
import { getTimeInWindow } from '../../utils/series';
import { decimateSeries } from '../../utils/tracePath';
import { convertToBase } from '../../utils/units';

const findTraceIndex = (displays, itemId) =>
  Math.max(
    0,
    displays.findIndex(({ item }) => item.id === itemId),
  );

function useScope(source, displays) {
  const [settings, setSettings] = useState({
    itemId: null,
    levelText: '0',
    edge: 'rising',
    divisionMs: 1000,
  });
  const updateSettings = (changes) => setSettings({ ...settings, ...changes });
  const traceIndex = findTraceIndex(displays, settings.itemId);
  const display = displays[traceIndex];
  const { value: level = 0, error: levelError } = catchInputError(() =>
    parseNumber(settings.levelText),
  );

  /** Triggers on an item at the middle of its recent values. */
  function selectItem(itemId) {
    const { unit, axis } = displays[findTraceIndex(displays, itemId)];
    const range = getDisplayRange(
      decimateSeries(source.getSeries(itemId), source.getWindow(), 1),
      unit,
    );
    updateSettings({
      itemId,
      levelText: formatSignificant(computeMean(range ?? [axis.min, axis.max]), 3),
    });
  }

  function getSweep() {
    const { item, unit } = display;
    const isRising = (settings.edge === 'rising') !== Boolean(unit.isReciprocal);
    const trigger = {
      level: convertToBase(level, unit),
      edge: isRising ? 'rising' : 'falling',
      divisionMs: settings.divisionMs,
    };
    return findSweep(source.getSeries(item.id), trigger, source.getWindow().endMs);
  }

  return {
    ...settings,
    traceIndex,
    display,
    level,
    levelError,
    updateSettings,
    selectItem,
    getSweep,
  };
}

/** The user's view of a plot source: its mode, cursor, labelled axis and scope settings. */
export function usePlotView(source, displays) {
  const [mode, setMode] = useState('line');
  const [cursorFraction, setCursorFraction] = useState(null);
  const [axisItemId, setAxisItemId] = useState(null);
  const scope = useScope(source, displays);

  function selectMode(nextMode) {
    if (nextMode === 'scope' && scope.itemId !== scope.display.item.id)
      scope.selectItem(scope.display.item.id);
    setCursorFraction(null);
    setMode(nextMode);
  }

  /** Returns an item's reading at the cursor, or else at the end of the window. */
  function getReading(itemId) {
    const liveReading = cursorFraction === null ? source.getReading(itemId) : null;
    return (
      liveReading ??
      getReadingAt(
        source.getSeries(itemId),
        getTimeInWindow(source.getWindow(), cursorFraction ?? 1),
      )
    );
  }

  return {
    mode,
    selectMode,
    cursorFraction,
    setCursorFraction,
    axisIndex: findTraceIndex(displays, axisItemId),
    setAxisItemId,
    scope,
    getReading,
    getVisibleWindow: () => (mode === 'scope' && scope.getSweep().window) || source.getWindow(),
  };
}
