import { useSyncExternalStore } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { AppText } from '../../src/components/common/AppText';
import { Button } from '../../src/components/common/Button';
import { DividedList } from '../../src/components/common/Card';
import { SegmentedControl } from '../../src/components/common/SegmentedControl';
import { Sheet } from '../../src/components/common/Sheet';
import { SwitchRow } from '../../src/components/common/SwitchRow';
import { Touchable } from '../../src/components/common/Touchable';
import { PaletteProvider, usePalette } from '../../src/contexts/PaletteContext';
import { useDisclosure } from '../../src/hooks/useDisclosure';

const RUNNING_MODES = [
  { value: 'park', label: 'Park' },
  { value: 'drive', label: 'Drive' },
  { value: 'fullThrottle', label: 'Full throttle' },
];
const STOPPED_MODES = [
  { value: 'engineOff', label: 'Engine off' },
  { value: 'ignitionOff', label: 'Ignition off' },
];

/** Each fault sets one property of the simulation to `faultValue`. */
const FAULTS = [
  { title: 'Unplug the adapter', key: 'isAdapterReachable', faultValue: false, normalValue: true },
  { title: 'Slow the adapter', key: 'isAdapterSlow', faultValue: true, normalValue: false },
  { title: 'Break two gauges', key: 'hasBrokenItems', faultValue: true, normalValue: false },
  { title: 'Deny Bluetooth', key: 'bluetoothAccess', faultValue: 'denied', normalValue: 'granted' },
  { title: 'Deny location', key: 'isLocationAllowed', faultValue: false, normalValue: true },
  { title: 'Leave Wi-Fi', key: 'hasNetwork', faultValue: false, normalValue: true },
  { title: 'Lift the headset', key: 'hasHeadsetContact', faultValue: false, normalValue: true },
  { title: 'Fill the storage', key: 'isStorageFull', faultValue: true, normalValue: false },
];

function ControlBar({ simulation, actions }) {
  const state = useSyncExternalStore(simulation.state.subscribe, simulation.state.getState);
  const sheet = useDisclosure();
  const { setState } = simulation.state;
  const modeProps = { value: state.mode, onChange: (mode) => setState({ mode }) };
  const modeLabel = [...RUNNING_MODES, ...STOPPED_MODES].find(
    ({ value }) => value === state.mode,
  ).label;

  return (
    <>
      <Touchable
        label="Simulator"
        style={[styles.bar, { backgroundColor: usePalette().control }]}
        onPress={sheet.open}
      >
        <AppText variant="caption" tone="secondary">
          Simulator · {modeLabel} ▾
        </AppText>
      </Touchable>
      {sheet.isOpen && (
        <Sheet title="Simulator" onClose={sheet.close}>
          <SegmentedControl label="Engine running" options={RUNNING_MODES} {...modeProps} />
          <SegmentedControl label="Engine stopped" options={STOPPED_MODES} {...modeProps} />
          <DividedList>
            {FAULTS.map(({ title, key, faultValue, normalValue }) => (
              <SwitchRow
                key={key}
                title={title}
                isOn={state[key] === faultValue}
                onChange={(isOn) => setState({ [key]: isOn ? faultValue : normalValue })}
              />
            ))}
          </DividedList>
          {actions.map((action) => (
            <Button key={action.title} isSecondary {...action} />
          ))}
        </Sheet>
      )}
    </>
  );
}

/** A strip above the app that opens the simulator's controls. `actions` are `{ title, onPress }`. */
export function ControlSheet(props) {
  return (
    <SafeAreaProvider style={styles.container}>
      <PaletteProvider>
        <ControlBar {...props} />
      </PaletteProvider>
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 0, flexShrink: 0, flexBasis: 28 },
  bar: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
