import { useState } from 'react';
import { useSelector } from 'react-redux';
import { ExportProgress } from '../components/common/ExportProgress';
import { Screen } from '../components/common/Screen';
import { ConnectionNotice, RateLimitNotice } from '../components/connection/ConnectionNotice';
import { ExportWindowButton, PauseButton } from '../components/plots/PlotButtons';
import { PlotPanel } from '../components/plots/PlotPanel';
import { usePlotView } from '../components/plots/usePlotView';
import { useServices } from '../contexts/ServicesContext';
import { useAvailableItems, useLiveItemDisplays } from '../hooks/useItems';
import { useVehicleDispatch } from '../hooks/useVehicleDispatch';
import { createLivePlotSource } from '../services/plots/livePlotSource';
import { isVehicleItem } from '../services/telemetry/itemCatalog';
import { selectTraceItemIds, setTraces } from '../store/dashboardsSlice';

export function PlotScreen() {
  const services = useServices();
  const dispatchForVehicle = useVehicleDispatch();
  const [source] = useState(() => createLivePlotSource(services));
  const displays = useLiveItemDisplays(useSelector(selectTraceItemIds));
  const plot = { source, displays, view: usePlotView(source, displays) };
  const buttons = (
    <>
      <PauseButton source={source} />
      <ExportWindowButton {...plot} />
    </>
  );

  return (
    <Screen title="Plot" isFullWidth right={displays.length > 0 && buttons}>
      <ExportProgress />
      {displays.some(({ item }) => isVehicleItem(item)) && (
        <ConnectionNotice purpose="plot live values" />
      )}
      <PlotPanel
        items={useAvailableItems()}
        onChangeTraces={(itemIds) => dispatchForVehicle(setTraces, { itemIds })}
        {...plot}
      />
      <RateLimitNotice />
    </Screen>
  );
}
