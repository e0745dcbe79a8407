import { useCallback } from 'react';
import { useSelector } from 'react-redux';
import { WelcomeSheet } from '../../components/app/WelcomeSheet';
import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { Screen } from '../../components/common/Screen';
import { Column, Row } from '../../components/common/Stack';
import { ConnectionChip } from '../../components/connection/ConnectionChip';
import { ConnectionNotice, RateLimitNotice } from '../../components/connection/ConnectionNotice';
import { ConnectPrompt } from '../../components/connection/ConnectPrompt';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useItemDisplays } from '../../hooks/useItems';
import { useLayout } from '../../hooks/useLayout';
import { selectActivePage } from '../../store/dashboardsSlice';
import { selectVehicle } from '../../store/vehiclesSlice';
import { AddGaugeSheet } from './AddGaugeSheet';
import { CheckEngineIndicator } from './CheckEngineIndicator';
import { ForegroundAdvice } from './ForegroundAdvice';
import { GaugeGrid } from './GaugeGrid';
import { PageBar } from './PageBar';
import { PageSwiper } from './PageSwiper';
import { Toolbar } from './Toolbar';
import { useAddTrace } from './useAddTrace';

export function DashboardScreen({ navigation }) {
  const hasVehicle = useSelector((state) => selectVehicle(state) !== null);
  const displays = useItemDisplays(useSelector(selectActivePage).itemIds);
  const gaugePicker = useDisclosure();
  const { isCompact } = useLayout();
  const { addTrace, replaceTraceSheet } = useAddTrace();
  const openItemSettings = useCallback(
    (itemId) => navigation.navigate('ItemSettings', { itemId }),
    [navigation],
  );

  function renderPage() {
    if (displays.length > 0) {
      return <GaugeGrid displays={displays} onPress={openItemSettings} onLongPress={addTrace} />;
    }
    return hasVehicle ? (
      <EmptyState
        icon="gauge-empty"
        title="No gauges on this page"
        message="Add the values that you want to watch."
      />
    ) : (
      <ConnectPrompt
        icon="gauge"
        title="Your gauges go here"
        message="Plug an ELM327 adapter into the port under the dash, turn the key, and connect."
      />
    );
  }

  const headerControls = (
    <>
      {isCompact && <Toolbar />}
      <ConnectionChip />
    </>
  );

  return (
    <Screen title="Dashboard" isTab isFullWidth right={headerControls}>
      {!isCompact && <Toolbar />}
      {hasVehicle && <ConnectionNotice purpose="see live values" />}
      <CheckEngineIndicator />
      <ForegroundAdvice />
      <RateLimitNotice />
      {!isCompact && <PageBar />}
      <PageSwiper>{renderPage()}</PageSwiper>
      {isCompact && <PageBar />}
      <Row>
        <Column isFlexible>
          <Button title="Add gauge" icon="plus" isSecondary onPress={gaugePicker.open} />
        </Column>
        <Column isFlexible>
          <Button
            title="Edit page"
            icon="pencil-outline"
            isSecondary
            onPress={() => navigation.navigate('EditPage')}
          />
        </Column>
      </Row>
      {gaugePicker.isOpen && <AddGaugeSheet onClose={gaugePicker.close} />}
      {replaceTraceSheet}
      <WelcomeSheet />
    </Screen>
  );
}
