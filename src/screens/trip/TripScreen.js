import { useSelector } from 'react-redux';
import { AppText, Hint } from '../../components/common/AppText';
import { Badge } from '../../components/common/Badge';
import { Button, IconButton } from '../../components/common/Button';
import { Callout } from '../../components/common/Callout';
import { Card, ListCard } from '../../components/common/Card';
import { DeleteButton } from '../../components/common/ConfirmButton';
import { FigureRow } from '../../components/common/FigureRow';
import { ListRow } from '../../components/common/ListRow';
import { ProgressRing } from '../../components/common/Progress';
import { QueryStatus } from '../../components/common/QueryStatus';
import { ListScreen, Screen } from '../../components/common/Screen';
import { SectionHeader } from '../../components/common/SectionHeader';
import { Column, Row } from '../../components/common/Stack';
import { ConnectionNotice } from '../../components/connection/ConnectionNotice';
import { ConnectPrompt } from '../../components/connection/ConnectPrompt';
import { ValueTiles } from '../../components/items/ValueTiles';
import { useServices } from '../../contexts/ServicesContext';
import { useItemDisplay, useItemDisplays } from '../../hooks/useItems';
import { useLiveValue } from '../../hooks/useLiveValue';
import { useRecords } from '../../hooks/useQuery';
import { useIsConnected, useServiceState } from '../../hooks/useServiceState';
import { computeTripEconomy } from '../../services/trips/tripService';
import { selectVehicle } from '../../store/vehiclesSlice';
import { formatDateTime } from '../../utils/dates';
import { formatDuration, MISSING_VALUE } from '../../utils/formatting';
import { formatValue, formatValueWithUnit } from '../../utils/itemDisplay';

const TRIP_ITEM_IDS = ['tripEconomy', 'tripDistance', 'tripFuel'];
const LIVE_ITEM_IDS = ['fuelRate', 'instantEconomy'];

function RunningTripCard() {
  const { trips } = useServices();
  const { isRunning } = useServiceState(trips);
  const isConnected = useIsConnected();
  const trip = useLiveValue(trips.getRunningTrip, 500);
  const [economyDisplay, distanceDisplay, fuelDisplay] = useItemDisplays(TRIP_ITEM_IDS);
  const economy = trip && computeTripEconomy(trip);

  return (
    <Card>
      <Row isSpread>
        <Column isFlexible>
          <Hint>{trip ? `Started: ${formatDateTime(trip.createdAt)}` : 'No trip running'}</Hint>
        </Column>
        {economyDisplay.item.isEstimate && <Badge text="Estimated" tone="warning" />}
      </Row>
      <ProgressRing size={172} fraction={economy / economyDisplay.item.max} tone="success">
        <Hint>Trip economy</Hint>
        <AppText
          variant="hero"
          tone={economy ? undefined : 'secondary'}
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {formatValue(economy, economyDisplay)}
        </AppText>
        <Hint>{economyDisplay.unit.label}</Hint>
      </ProgressRing>
      <FigureRow
        figures={[
          { label: 'Distance', value: formatValueWithUnit(trip?.distanceKm, distanceDisplay) },
          { label: 'Time', value: trip ? formatDuration(trip.durationMs) : MISSING_VALUE },
          { label: 'Fuel', value: formatValueWithUnit(trip?.fuelL, fuelDisplay) },
        ]}
      />
      {isRunning ? (
        <Button title="Stop and save" icon="stop" isSecondary onPress={trips.stopTrip} />
      ) : (
        <Button
          title="Start trip"
          icon="play"
          isDisabled={!isConnected}
          onPress={trips.startTrip}
        />
      )}
    </Card>
  );
}

function TripRow({ trip }) {
  const { trips } = useServices();
  const [economyDisplay, distanceDisplay, fuelDisplay] = useItemDisplays(TRIP_ITEM_IDS);
  const joinParts = (...parts) => parts.filter((part) => part !== MISSING_VALUE).join(' · ');
  const details = joinParts(
    formatDuration(trip.durationMs),
    formatValueWithUnit(trip.fuelL, fuelDisplay),
  );
  return (
    <ListRow
      icon="map-marker-distance"
      tone="success"
      title={joinParts(
        formatValueWithUnit(trip.distanceKm, distanceDisplay),
        formatValueWithUnit(computeTripEconomy(trip), economyDisplay),
      )}
      subtitle={`${formatDateTime(trip.createdAt)}\n${details}${trip.isEstimate ? ', estimated' : ''}`}
      actions={<DeleteButton subject="trip" onConfirm={() => trips.records.remove(trip.id)} />}
    />
  );
}

export function TripScreen({ navigation }) {
  const hasVehicle = useSelector(selectVehicle) !== null;
  const query = useRecords(useServices().trips.records);
  const endedTrips = query.data?.filter(({ endedAt }) => endedAt !== null);
  const hasFuelRate = useItemDisplay('fuelRate').item.isAvailable;
  const openFuelSetup = () => navigation.navigate('FuelSetup');

  if (!hasVehicle) {
    return (
      <Screen title="Fuel & Trip" isTab>
        <ConnectPrompt
          icon="gas-station"
          tone="success"
          title="See what it burns"
          message="Connect for live fuel rate and economy, and to keep a history of your trips."
        />
      </Screen>
    );
  }

  return (
    <ListScreen
      title="Fuel & Trip"
      isTab
      right={<IconButton icon="tune" label="Fuel setup" onPress={openFuelSetup} />}
      entries={endedTrips}
      renderEntry={(trip) => <TripRow trip={trip} />}
    >
      <ConnectionNotice purpose="measure fuel and distance" />
      <RunningTripCard />
      {hasFuelRate ? (
        <ValueTiles itemIds={LIVE_ITEM_IDS} />
      ) : (
        <Callout
          title="No fuel rate yet"
          message="Trips count distance and time only."
          actions={[{ title: 'Open fuel setup', onPress: openFuelSetup }]}
        />
      )}
      <SectionHeader title="History" />
      <QueryStatus query={{ ...query, data: endedTrips }}>
        <ListCard>
          <ListRow
            icon="map-marker-distance"
            tone="neutral"
            title="No trips yet"
            subtitle="Start one before you drive off."
          />
        </ListCard>
      </QueryStatus>
    </ListScreen>
  );
}
