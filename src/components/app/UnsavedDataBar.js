import { View } from 'react-native';
import { SCREEN_MARGIN } from '../../constants/theme';
import { useServices } from '../../contexts/ServicesContext';
import { useLayout } from '../../hooks/useLayout';
import { useServiceState } from '../../hooks/useServiceState';
import { Callout } from '../common/Callout';

/** Stays below every screen for as long as a write has failed. */
export function UnsavedDataBar() {
  const { writes } = useServices();
  const { insets } = useLayout();
  const { hasFailedWrites } = useServiceState(writes);
  if (!hasFailedWrites) return null;

  return (
    <View style={{ padding: SCREEN_MARGIN, paddingBottom: insets.bottom + SCREEN_MARGIN }}>
      <Callout
        tone="warning"
        title="Your latest changes are not saved"
        message="Free some space on your phone and try again before you close Glowplug."
        actions={[{ title: 'Try again', onPress: writes.retryWrites }]}
      />
    </View>
  );
}
