import { StyleSheet, View } from 'react-native';
import { QRCode } from 'react-qr-code';
import { AppText, Hint } from '../components/common/AppText';
import { Callout } from '../components/common/Callout';
import { Card, ListCard } from '../components/common/Card';
import { EmptyState } from '../components/common/EmptyState';
import { Screen } from '../components/common/Screen';
import { SectionHeader } from '../components/common/SectionHeader';
import { Column } from '../components/common/Stack';
import { SwitchRow } from '../components/common/SwitchRow';
import { RADIUS } from '../constants/theme';
import { usePalette } from '../contexts/PaletteContext';
import { useServices } from '../contexts/ServicesContext';
import { useServiceState } from '../hooks/useServiceState';
import { LIVE_PAGE_PORT } from '../services/livePage/livePageService';
import { formatCount } from '../utils/formatting';

const HOTSPOT_ADDRESSES = {
  ios: 'usually 172.20.10.1',
  android: 'the gateway in the viewer’s Wi-Fi details',
};

function AccessCard({ address, port, accessCode }) {
  const { os } = useServices().platform;
  const { onSolid } = usePalette();
  const url = `http://${address}:${port}`;
  return (
    <Card>
      {address ? (
        <Column isCentered gap={10}>
          <View
            accessible
            role="img"
            aria-label="QR code of the live page"
            style={[styles.qrCode, { backgroundColor: onSolid }]}
          >
            <QRCode value={`${url}/?code=${accessCode}`} size={140} />
          </View>
          <Hint isCentered>Scan it, or open this address on the same Wi-Fi.</Hint>
          <AppText testID="live-page-url" variant="heading" tone="accent" selectable>
            {url}
          </AppText>
        </Column>
      ) : (
        <Callout
          tone="warning"
          icon="wifi-off"
          title="This phone has no Wi-Fi address"
          message={`Join the same Wi-Fi as the viewer. Or let them join this phone’s hotspot and open its address (${HOTSPOT_ADDRESSES[os]}) on port ${port}.`}
        />
      )}
      <Column isCentered>
        <Hint>Access code</Hint>
        <AppText testID="access-code" variant="title" selectable style={styles.code}>
          {accessCode}
        </AppText>
      </Column>
    </Card>
  );
}

export function WebViewScreen() {
  const { livePage, platform } = useServices();
  const { background, border } = usePalette();
  const server = useServiceState(livePage);
  const { LivePageView } = platform;

  return (
    <Screen title="Web View">
      <ListCard>
        <SwitchRow
          icon="web"
          title="Serve the live page"
          subtitle={
            server.isOn
              ? `${formatCount(server.viewerCount, 'viewer')}, counting the preview`
              : 'Off'
          }
          isOn={server.isOn}
          onChange={livePage.setEnabled}
        />
      </ListCard>
      {server.hasFailed && (
        <Callout
          tone="warning"
          title="The live page could not start"
          message={`Another app may be using port ${LIVE_PAGE_PORT}. Close it and switch on again.`}
        />
      )}
      {server.isOn ? (
        <>
          <AccessCard {...server} />
          <SectionHeader title="Preview" />
          <View style={[styles.preview, { borderColor: border }]}>
            <LivePageView
              url={`http://127.0.0.1:${server.port}/?code=${server.accessCode}`}
              style={{ backgroundColor: background }}
            />
          </View>
        </>
      ) : (
        <EmptyState
          icon="monitor-cellphone"
          title="Your gauges on a second screen"
          message="A passenger or helper can watch in any browser on the same network. They need an access code, and never see your VIN or position."
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  qrCode: { padding: 14, borderRadius: RADIUS.control },
  code: { letterSpacing: 6 },
  preview: { height: 460, borderWidth: 1, borderRadius: RADIUS.card, overflow: 'hidden' },
});
