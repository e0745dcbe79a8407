import { setImmediate as waitForIo } from 'node:timers/promises';
import { act, screen } from '@testing-library/react-native';
import { requestPage } from './support/loopback';
import { createTableAdapter } from './support/tableAdapter';
import { getControl, launchConnectedApp, pressControl } from './support/testApp';

async function switchLivePageOn() {
  await pressControl('Web View');
  await pressControl('Serve the live page', 'switch');
  while (!screen.queryByText(/Access code|could not start/)) await act(() => waitForIo());
}

async function openLivePage() {
  await launchConnectedApp(createTableAdapter());
  await switchLivePageOn();
  const getText = (testId) => screen.getByTestId(testId).props.children;
  return { url: getText('live-page-url'), accessCode: getText('access-code') };
}

test('check 11: the wrong code is refused and shows no data', async () => {
  const { url, accessCode } = await openLivePage();

  const { status, body } = await requestPage(
    `${url}/data?code=${accessCode === '111111' ? '222222' : '111111'}`,
  );

  expect(status).toBe(403);
  expect(body).toContain('Access refused');
  expect(body).not.toContain('1726');
});

test('check 11: the right code gives live values', async () => {
  const { url, accessCode } = await openLivePage();

  const { body } = await requestPage(`${url}/data?code=${accessCode}`);

  expect(JSON.parse(body).gauges[0]).toMatchObject({
    label: 'Engine speed',
    text: '1726',
    unit: 'rpm',
    state: 'live',
  });
});

test('reverts the switch with an error when the port cannot be bound', async () => {
  const failingServer = {
    on: (_eventName, listener) => listener(new Error('EADDRINUSE')),
    listen: () => {},
  };
  await launchConnectedApp({ platformOverrides: { net: { createServer: () => failingServer } } });

  await switchLivePageOn();

  expect(screen.getByText('The live page could not start')).toBeVisible();
  expect(getControl('Serve the live page', 'switch')).not.toBeChecked();
});

test('explains the options when the phone has no address', async () => {
  const { simulation } = await launchConnectedApp();
  simulation.state.setState({ hasNetwork: false });

  await switchLivePageOn();

  expect(screen.getByText(/Join the same Wi-Fi.*hotspot/)).toBeVisible();
});
