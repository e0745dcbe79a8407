import { useDispatch, useSelector } from 'react-redux';
import appConfig from '../../app.json';
import { Hint } from '../components/common/AppText';
import { ListCard } from '../components/common/Card';
import { NumberSettingRow } from '../components/common/FormSheet';
import { ListRow } from '../components/common/ListRow';
import { Logo } from '../components/common/Logo';
import { Screen } from '../components/common/Screen';
import { SectionHeader } from '../components/common/SectionHeader';
import { SegmentedControl } from '../components/common/SegmentedControl';
import { SwitchRow } from '../components/common/SwitchRow';
import { selectSettings, updateSettings } from '../store/settingsSlice';

const UNIT_SYSTEMS = [
  { value: 'us', label: 'US', examples: 'mph, °F, psi and US gallons' },
  { value: 'metric', label: 'Metric', examples: 'km/h, °C, kPa and liters' },
  { value: 'uk', label: 'UK', examples: 'mph, °C, psi and UK gallons' },
];

const TIMEOUTS = {
  requestTimeoutMs: {
    title: 'Reply timeout',
    subtitle: 'Longest wait for one answer',
    message: 'From 0.5 to 10 seconds. The default is 2. Raise it if gauges keep pausing.',
    limits: { min: 0.5, max: 10 },
  },
  searchTimeoutMs: {
    title: 'Search timeout',
    subtitle: 'Longest wait to find the vehicle',
    message: 'From 5 to 60 seconds. The default is 20. Older vehicles take longer to find.',
    limits: { min: 5, max: 60 },
  },
};

export function SettingsScreen() {
  const dispatch = useDispatch();
  const settings = useSelector(selectSettings);
  const applySettings = (changes) => dispatch(updateSettings(changes));
  const { examples } = UNIT_SYSTEMS.find(({ value }) => value === settings.unitSystem);

  return (
    <Screen title="Settings">
      <SectionHeader title="Units" />
      <SegmentedControl
        label="Unit system"
        options={UNIT_SYSTEMS}
        value={settings.unitSystem}
        onChange={(unitSystem) => applySettings({ unitSystem })}
      />
      <Hint>Shows {examples}. Tap a gauge to give it a unit of its own.</Hint>

      <SectionHeader title="Adapter" />
      <ListCard>
        {Object.entries(TIMEOUTS).map(([name, rowProps]) => (
          <NumberSettingRow
            key={name}
            suffix="s"
            value={settings[name] / 1000}
            onChange={(seconds) => applySettings({ [name]: Math.round(seconds * 1000) })}
            {...rowProps}
          />
        ))}
      </ListCard>

      <SectionHeader title="Web View" />
      <ListCard>
        <SwitchRow
          title="Live page on at launch"
          subtitle="With a new access code each time"
          isOn={settings.isLivePageOnAtLaunch}
          onChange={(isLivePageOnAtLaunch) => applySettings({ isLivePageOnAtLaunch })}
        />
      </ListCard>

      <SectionHeader title="About" />
      <ListCard>
        <ListRow leading={<Logo size={40} />} title="Glowplug" value={appConfig.expo.version} />
        <ListRow
          icon="shield-lock"
          tone="success"
          title="Your data stays on this phone"
          subtitle="No account, no internet and no tracking."
        />
      </ListCard>
    </Screen>
  );
}
