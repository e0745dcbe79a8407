import { advanceTime, startTestRuntime } from '../../../tests/support/testRuntime';
import { updateSettings } from '../../store/settingsSlice';

test('reconnects 5 s after the headset disconnects', async () => {
  const source = { open: jest.fn(async () => {}), close: jest.fn() };
  const { store, headset } = await startTestRuntime({
    platformOverrides: { createEegSource: () => source },
  });
  store.dispatch(updateSettings({ headset: { address: 'headset', name: 'MindWave Mobile' } }));
  await advanceTime(10);

  source.open.mock.calls[0][0].onDisconnect();
  expect(headset.state.getState().status).toBe('reconnecting');
  await advanceTime(5000);

  expect(headset.state.getState().status).toBe('connected');
});
