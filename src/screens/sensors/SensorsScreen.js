import { useEffect } from 'react';
import { useSelector } from 'react-redux';
import { Hint } from '../../components/common/AppText';
import { Button, TextButton } from '../../components/common/Button';
import { Callout } from '../../components/common/Callout';
import { Card } from '../../components/common/Card';
import { EmptyState } from '../../components/common/EmptyState';
import { FigureRow } from '../../components/common/FigureRow';
import { Screen } from '../../components/common/Screen';
import { SectionHeader } from '../../components/common/SectionHeader';
import { ValueTiles } from '../../components/items/ValueTiles';
import { useServices } from '../../contexts/ServicesContext';
import { useLiveValue } from '../../hooks/useLiveValue';
import { useReadingState } from '../../hooks/useReadout';
import { useServiceState } from '../../hooks/useServiceState';
import { selectSettings } from '../../store/settingsSlice';
import { Compass } from './Compass';
import { GCircle } from './GCircle';

const GPS_ITEM_IDS = ['gpsSpeed', 'gpsAltitude'];
const MOTION_ITEM_IDS = ['longitudinalAcceleration', 'lateralAcceleration'];
const PEAK_LABELS = { forwardG: 'Launch', brakingG: 'Braking', leftG: 'Left', rightG: 'Right' };
const LOCATION_PROBLEMS = {
  denied: {
    title: 'Location permission denied',
    message:
      'Allow location for Glowplug to see speed, heading and altitude. Your position is never saved.',
  },
  off: { title: 'Location is off', message: 'Switch location on in your phone’s settings.' },
};
const CALIBRATION_STAGES = {
  resting: {
    icon: 'numeric-1-circle',
    title: 'Hold still',
    message: 'Stop on level ground, with the phone in its mount.',
  },
  accelerating: {
    icon: 'numeric-2-circle',
    title: 'Now pull away',
    message:
      'When it is safe, accelerate straight ahead for two seconds. You need not touch the phone.',
  },
};

function LocationSection() {
  const { location, platform } = useServices();
  const problem = LOCATION_PROBLEMS[useServiceState(location).status];
  const hasFix = useReadingState('gpsSpeed') === 'live';
  const actions = [
    { title: 'Open settings', onPress: platform.openSystemSettings },
    { title: 'Try again', onPress: location.refresh },
  ];
  return (
    <>
      {problem && <Callout tone="warning" icon="crosshairs-off" actions={actions} {...problem} />}
      <Card>
        <Compass />
        {!problem && !hasFix && <Hint isCentered>Looking for satellites…</Hint>}
      </Card>
      <ValueTiles itemIds={GPS_ITEM_IDS} />
    </>
  );
}

function AccelerationCard() {
  const peaks = useLiveValue(useServices().motion.getPeaks, 200);
  return (
    <Card>
      <GCircle peaks={peaks} />
      <FigureRow
        figures={Object.entries(PEAK_LABELS).map(([key, label]) => ({
          label,
          value: `${peaks[key].toFixed(2)} g`,
        }))}
      />
    </Card>
  );
}

function AccelerationSection() {
  const { motion } = useServices();
  const { calibrationStage } = useServiceState(motion);
  const isMeasuring =
    useSelector(selectSettings).motionCalibration !== null && calibrationStage === null;
  useEffect(() => motion.cancelCalibration, [motion]);

  const prompt = calibrationStage
    ? {
        ...CALIBRATION_STAGES[calibrationStage],
        action: { title: 'Cancel', isSecondary: true, onPress: motion.cancelCalibration },
      }
    : {
        icon: 'axis-arrow',
        title: 'Calibrate for your mount',
        message: 'Two short steps find which way is down and which way is forward.',
        action: { title: 'Calibrate', onPress: motion.startCalibration },
      };

  return (
    <>
      <SectionHeader title="Acceleration">
        {isMeasuring && <TextButton title="Reset peaks" onPress={motion.resetPeaks} />}
      </SectionHeader>
      {isMeasuring ? (
        <>
          <AccelerationCard />
          <ValueTiles itemIds={MOTION_ITEM_IDS} />
          <Button title="Calibrate again" isSecondary onPress={motion.startCalibration} />
        </>
      ) : (
        <EmptyState {...prompt} />
      )}
    </>
  );
}

export function SensorsScreen() {
  return (
    <Screen title="GPS & Motion">
      <LocationSection />
      <AccelerationSection />
      <Hint isCentered>These also work in gauges, plots and timers, with no adapter.</Hint>
    </Screen>
  );
}
