import { advanceTime, startConnectedRuntime } from '../../../tests/support/testRuntime';
import { setItemConfig } from '../../store/dashboardsSlice';

/** The coolant gauge is on a Dashboard page that is not selected. */
async function startWithCoolantAlarm(coolantDegC, config) {
  const runtime = await startConnectedRuntime();
  runtime.setVehicleState({ coolantDegC });
  runtime.dispatchForVehicle(setItemConfig, {
    itemId: 'coolantTemperature',
    config: { alarmLimits: [{ side: 'high', value: 230, unitId: 'degF' }], ...config },
  });
  await advanceTime(2000);
  return { ...runtime, ...runtime.platform.alarmOutput };
}

test('fires for a gauge on another page', async () => {
  const { noticeMessages } = await startWithCoolantAlarm(115);

  expect(noticeMessages).toEqual(['Coolant is high: 239 °F']);
});

test('vibrates without sound when sound is off', async () => {
  const { playSound, vibrate } = await startWithCoolantAlarm(115, { isSoundEnabled: false });

  expect([playSound.mock.calls.length, vibrate.mock.calls.length]).toEqual([0, 1]);
});

test('does not fire again when another item is configured', async () => {
  const { playSound, dispatchForVehicle } = await startWithCoolantAlarm(115);

  dispatchForVehicle(setItemConfig, { itemId: 'boost', config: { rateHz: 5 } });
  await advanceTime(2000);

  expect(playSound).toHaveBeenCalledTimes(1);
});

test('announces lost data once', async () => {
  const { playSound, simulation, noticeMessages } = await startWithCoolantAlarm(90);

  simulation.state.setState({ isAdapterReachable: false });
  await advanceTime(30000);

  expect(noticeMessages).toEqual(['Alarm has no data: Coolant']);
  expect(playSound).toHaveBeenCalledTimes(1);
});

test('stays silent when the user disconnects', async () => {
  const { playSound, connection } = await startWithCoolantAlarm(90);

  connection.disconnect();
  await advanceTime(10000);

  expect(playSound).not.toHaveBeenCalled();
});
