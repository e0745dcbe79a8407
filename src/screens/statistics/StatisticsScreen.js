import { useMemo, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { IconButton } from '../../components/common/Button';
import { Card, ListCard } from '../../components/common/Card';
import { ChipList } from '../../components/common/ChipList';
import { ConfirmButton } from '../../components/common/ConfirmButton';
import { EmptyState } from '../../components/common/EmptyState';
import { FigureRow } from '../../components/common/FigureRow';
import { NumberSettingRow } from '../../components/common/FormSheet';
import { Screen } from '../../components/common/Screen';
import { Column, Row } from '../../components/common/Stack';
import { ConnectionNotice } from '../../components/connection/ConnectionNotice';
import { ItemPickerSheet } from '../../components/items/ItemPickerSheet';
import { useServices } from '../../contexts/ServicesContext';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useAvailableItems, useItemDisplays, useLiveItemDisplay } from '../../hooks/useItems';
import { useLiveValue } from '../../hooks/useLiveValue';
import { WINDOW_SIZE_LIMITS } from '../../services/statistics/itemStatistics';
import { isVehicleItem } from '../../services/telemetry/itemCatalog';
import { selectActivePage } from '../../store/dashboardsSlice';
import { selectSettings, updateSettings } from '../../store/settingsSlice';
import { appendUnit, formatNumber } from '../../utils/formatting';
import { Distribution } from './Distribution';

const REFRESH_INTERVAL_MS = 500;

function ItemStatistics({ display }) {
  const dispatch = useDispatch();
  const { statistics } = useServices();
  const { rollingWindowSize } = useSelector(selectSettings);
  const { item, unit, decimalCount } = display;
  const sampleCount = useLiveValue(
    () => statistics.getItemStatistics(item.id)?.getSampleCount(),
    REFRESH_INTERVAL_MS,
  );
  if (!sampleCount) {
    return (
      <EmptyState
        icon="chart-histogram"
        title="No samples yet"
        message={`Statistics build up as ${item.label} is read.`}
      />
    );
  }

  const summary = statistics.getItemStatistics(item.id).summarize(unit, rollingWindowSize);
  const createFigure = (label, value) => ({
    label,
    value: appendUnit(formatNumber(value, decimalCount), unit.label),
  });
  return (
    <>
      <Card>
        <FigureRow
          figures={[
            createFigure('Min', summary.min),
            createFigure(`Average of ${Math.min(rollingWindowSize, sampleCount)}`, summary.average),
            createFigure('Max', summary.max),
          ]}
        />
      </Card>
      <ListCard>
        <NumberSettingRow
          title="Rolling average"
          message="How many of the latest samples to average, from 2 to 1000."
          suffix="samples"
          value={rollingWindowSize}
          limits={WINDOW_SIZE_LIMITS}
          onChange={(size) => dispatch(updateSettings({ rollingWindowSize: size }))}
        />
      </ListCard>
      <Distribution summary={summary} display={display} />
    </>
  );
}

export function StatisticsScreen() {
  const { statistics } = useServices();
  const pageItemIds = useSelector(selectActivePage).itemIds;
  const [firstGauge] = useItemDisplays(pageItemIds);
  const [itemId, setItemId] = useState(firstGauge?.item.id ?? 'engineSpeed');
  const display = useLiveItemDisplay(itemId);
  const chipItemIds = useMemo(
    () => (pageItemIds.includes(itemId) ? pageItemIds : [itemId, ...pageItemIds]),
    [itemId, pageItemIds],
  );
  const options = useItemDisplays(chipItemIds).map(({ item }) => ({
    value: item.id,
    label: item.label,
  }));
  const availableItems = useAvailableItems();
  const picker = useDisclosure();

  const resetButton = (
    <ConfirmButton
      buttonTitle="Reset"
      buttonTone="accent"
      title={`Reset ${display.item.label}?`}
      message="Its average, min, max and histogram start again."
      confirmTitle="Reset"
      onConfirm={() => statistics.resetItem(itemId)}
    />
  );

  return (
    <Screen title="Statistics" right={resetButton}>
      <Row gap={4}>
        <Column isFlexible>
          <ChipList label="Item" options={options} value={itemId} onChange={setItemId} />
        </Column>
        <IconButton icon="magnify" label="Choose another item" onPress={picker.open} />
      </Row>
      {isVehicleItem(display.item) && <ConnectionNotice purpose="collect samples" />}
      <ItemStatistics display={display} />
      {picker.isOpen && (
        <ItemPickerSheet
          title="Choose an item"
          items={availableItems}
          usedItemIds={[itemId]}
          onSelect={setItemId}
          onClose={picker.close}
        />
      )}
    </Screen>
  );
}
