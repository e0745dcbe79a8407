import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';
import { useServices } from '../contexts/ServicesContext';
import { VisibilityContext } from '../contexts/VisibilityContext';

function ScreenVisibility({ children }) {
  const { appState } = useServices().platform;
  const { isInBackground } = useSyncExternalStore(appState.subscribe, appState.getState);
  const isFocused = useIsFocused();
  return <VisibilityContext value={isFocused && !isInBackground}>{children}</VisibilityContext>;
}

/** A navigator's `screenLayout`. It tells each screen whether the user can see it. */
export function renderScreenLayout({ children }) {
  return <ScreenVisibility>{children}</ScreenVisibility>;
}
