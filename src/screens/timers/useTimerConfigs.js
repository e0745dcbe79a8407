import { useSelector } from 'react-redux';
import { useServices } from '../../contexts/ServicesContext';
import { DEFAULT_TIMER_CONFIGS } from '../../services/timers/timerConfigs';
import { selectDashboard } from '../../store/dashboardsSlice';

/** Returns the config of each channel. One whose item no longer exists reverts to its default. */
export function useTimerConfigs() {
  const { catalog } = useServices();
  const storedConfigs = useSelector((state) => selectDashboard(state).timerConfigs);
  const validEntries = Object.entries(storedConfigs).filter(([, { itemId }]) =>
    catalog.getItem(itemId),
  );
  return { ...DEFAULT_TIMER_CONFIGS, ...Object.fromEntries(validEntries) };
}
