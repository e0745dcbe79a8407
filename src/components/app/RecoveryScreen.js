import { ScrollView, StyleSheet } from 'react-native';
import { GAP, SCREEN_MARGIN } from '../../constants/theme';
import { usePalette } from '../../contexts/PaletteContext';
import { Hint } from '../common/AppText';
import { EmptyState } from '../common/EmptyState';

function RecoveryScreen({ error, onRetry, ...textProps }) {
  return (
    <ScrollView
      style={{ backgroundColor: usePalette().background }}
      contentContainerStyle={styles.content}
    >
      <EmptyState
        tone="warning"
        action={{ title: 'Try again', onPress: () => onRetry() }}
        {...textProps}
      />
      <Hint selectable isCentered>
        Details: {error.message}
      </Hint>
    </ScrollView>
  );
}

export function StorageRecoveryScreen(props) {
  return (
    <RecoveryScreen
      icon="database-alert"
      title="Your saved data did not open"
      message="Nothing has been erased. Free some space on your phone, check that Glowplug is up to date, and try again."
      {...props}
    />
  );
}

export function RenderRecoveryScreen({ error, resetErrorBoundary }) {
  return (
    <RecoveryScreen
      icon="alert-outline"
      title="This screen ran into a problem"
      message="Your saved data is safe. Alarms, trips and recordings keep running."
      error={error}
      onRetry={resetErrorBoundary}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: GAP,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: 60,
  },
});
