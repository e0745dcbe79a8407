import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { AppText, Hint } from '../components/common/AppText';
import { Badge } from '../components/common/Badge';
import { Card, ListCard } from '../components/common/Card';
import { ConfirmButton } from '../components/common/ConfirmButton';
import { EmptyState } from '../components/common/EmptyState';
import { ListRow } from '../components/common/ListRow';
import { ProgressBar, ProgressRing } from '../components/common/Progress';
import { Screen } from '../components/common/Screen';
import { SectionHeader } from '../components/common/SectionHeader';
import { Column, Row } from '../components/common/Stack';
import { ScanButton, ScanError } from '../components/connection/ScanStatus';
import { useServices } from '../contexts/ServicesContext';
import { useLayout } from '../hooks/useLayout';
import { useLiveValue } from '../hooks/useLiveValue';
import { useServiceState } from '../hooks/useServiceState';
import { selectSettings, updateSettings } from '../store/settingsSlice';
import { formatNumber } from '../utils/formatting';

const GOOD_SIGNAL_PERCENT = 85;
const STATUS_BADGES = {
  connecting: { text: 'Connecting', tone: 'accent' },
  connected: { text: 'Connected', tone: 'success' },
  reconnecting: { text: 'Retrying', tone: 'warning' },
};

function describeSignal(qualityPercent) {
  if (qualityPercent === undefined)
    return { text: 'No data', advice: 'Switch the headset on and keep it near the phone.' };
  if (qualityPercent === 0)
    return {
      text: 'No contact',
      advice: 'Rest the sensor on bare forehead and clip the contact to your earlobe.',
    };
  if (qualityPercent < GOOD_SIGNAL_PERCENT)
    return { text: 'Noisy', advice: 'Move hair away from the sensor and hold still for a moment.' };
  return { text: 'Good', advice: 'The headset fits well.' };
}

function useLiveNumber(itemId) {
  const { bus } = useServices();
  return useLiveValue(() => {
    const { state, value } = bus.getReading(itemId);
    return state === 'live' ? value : undefined;
  });
}

function LevelRing({ itemId, title, tone }) {
  const value = useLiveNumber(itemId);
  const size = Math.min(132, useLayout().cardContentWidth / 2 - 12);
  return (
    <Column accessible testID={`level-${itemId}`} isFlexible isCentered gap={8}>
      <ProgressRing size={size} fraction={value / 100} tone={tone}>
        <AppText variant="title">{formatNumber(value)}</AppText>
      </ProgressRing>
      <Hint>{title}</Hint>
    </Column>
  );
}

function PairedHeadset({ name, onForget }) {
  const { status } = useServiceState(useServices().headset);
  const qualityPercent = useLiveNumber('signalQuality');
  const { text, advice } = describeSignal(qualityPercent);
  return (
    <>
      <ListCard>
        <ListRow
          icon="head-lightbulb"
          tone="purple"
          title={name}
          trailing={<Badge {...STATUS_BADGES[status]} />}
        />
      </ListCard>
      <Card>
        <Row>
          <LevelRing itemId="attention" title="Attention" tone="accent" />
          <LevelRing itemId="meditation" title="Meditation" tone="purple" />
        </Row>
      </Card>
      <Card>
        <Row isSpread>
          <AppText variant="label">Signal quality</AppText>
          <AppText variant="heading">{text}</AppText>
        </Row>
        <ProgressBar
          label="Signal quality"
          fraction={(qualityPercent ?? 0) / 100}
          tone={qualityPercent >= GOOD_SIGNAL_PERCENT ? 'success' : 'warning'}
        />
        <Hint>{advice}</Hint>
      </Card>
      <Hint isCentered>Both levels also work in gauges, plots and recordings.</Hint>
      <ConfirmButton
        buttonTitle="Forget this headset"
        title={`Forget ${name}?`}
        message="Its gauges are hidden until you pair a headset again."
        confirmTitle="Forget"
        onConfirm={onForget}
      />
    </>
  );
}

function HeadsetPicker({ onSelect }) {
  const { scanner } = useServices();
  const { devices } = useServiceState(scanner);
  const headsets = devices.filter(({ isHeadset }) => isHeadset);
  useEffect(() => scanner.stopScan, [scanner]);

  return (
    <>
      <EmptyState
        icon="head-lightbulb"
        tone="purple"
        title="Pair a headset"
        message="A NeuroSky MindWave Mobile 2 adds attention and meditation beside your vehicle’s data."
      />
      <SectionHeader title="Nearby">
        <ScanButton />
      </SectionHeader>
      <ScanError />
      <ListCard>
        {headsets.map(({ address, name }) => (
          <ListRow
            key={address}
            icon="bluetooth"
            title={name}
            onPress={() => onSelect({ address, name })}
          />
        ))}
        {headsets.length === 0 && (
          <ListRow
            icon="magnify"
            tone="neutral"
            title="No headset found yet"
            subtitle="Switch it on, then scan."
          />
        )}
      </ListCard>
    </>
  );
}

export function HeadsetScreen() {
  const dispatch = useDispatch();
  const { headset } = useSelector(selectSettings);
  const setHeadset = (nextHeadset) => dispatch(updateSettings({ headset: nextHeadset }));
  return (
    <Screen title="Headset">
      {headset ? (
        <PairedHeadset name={headset.name} onForget={() => setHeadset(null)} />
      ) : (
        <HeadsetPicker onSelect={setHeadset} />
      )}
    </Screen>
  );
}
