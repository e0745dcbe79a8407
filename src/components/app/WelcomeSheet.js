import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { selectSettings, updateSettings } from '../../store/settingsSlice';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { ListRow } from '../common/ListRow';
import { Logo } from '../common/Logo';
import { Sheet } from '../common/Sheet';
import { Column } from '../common/Stack';

const HIGHLIGHTS = [
  {
    icon: 'gauge',
    tone: 'accent',
    title: 'Live gauges and alarms',
    subtitle: 'For any OBD-II vehicle, through a Bluetooth or Wi-Fi ELM327 adapter.',
  },
  {
    icon: 'wrench',
    tone: 'warning',
    title: 'Made for Duramax',
    subtitle: 'Balance rates, turbo vanes and Allison data for the LLY, LBZ and LMM.',
  },
  {
    icon: 'shield-lock',
    tone: 'success',
    title: 'Stays on your phone',
    subtitle: 'No account, no internet and no tracking.',
  },
];

export function WelcomeSheet() {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { hasSeenWelcome } = useSelector(selectSettings);
  if (hasSeenWelcome) return null;

  function openConnect() {
    dispatch(updateSettings({ hasSeenWelcome: true }));
    navigation.navigate('Connect');
  }

  return (
    <Sheet
      ignoresBackdrop
      onClose={openConnect}
      footer={<Button title="Get started" onPress={openConnect} />}
    >
      <Column isCentered gap={14} style={styles.heading}>
        <Logo size={84} />
        <AppText role="heading" variant="title" isCentered>
          Welcome to Glowplug
        </AppText>
      </Column>
      <Column>
        {HIGHLIGHTS.map((highlight) => (
          <ListRow key={highlight.title} {...highlight} />
        ))}
      </Column>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: 22 },
});
