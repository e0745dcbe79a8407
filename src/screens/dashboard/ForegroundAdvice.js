import { useDispatch, useSelector } from 'react-redux';
import { Callout } from '../../components/common/Callout';
import { useServices } from '../../contexts/ServicesContext';
import { useServiceState } from '../../hooks/useServiceState';
import { selectSettings, updateSettings } from '../../store/settingsSlice';

/** Tells iPhone users, once they have an alarm, that it cannot sound in the background. */
export function ForegroundAdvice() {
  const dispatch = useDispatch();
  const { alarms, platform } = useServices();
  const hasAlarms = useServiceState(alarms, (state) => state.hasAlarms);
  const { hasSeenForegroundAdvice } = useSelector(selectSettings);
  if (platform.foregroundService || !hasAlarms || hasSeenForegroundAdvice) return null;

  return (
    <Callout
      icon="bell-alert-outline"
      title="Alarms need Glowplug in front"
      message="An iPhone pauses Glowplug when you lock it or switch apps. Trips and recordings continue when you return."
      actions={[
        {
          title: 'Got it',
          onPress: () => dispatch(updateSettings({ hasSeenForegroundAdvice: true })),
        },
      ]}
    />
  );
}
