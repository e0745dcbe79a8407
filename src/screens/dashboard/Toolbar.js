import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { AppText } from '../../components/common/AppText';
import { IconTile } from '../../components/common/Icon';
import { Row } from '../../components/common/Stack';
import { Touchable } from '../../components/common/Touchable';
import { MIN_TOUCH_SIZE } from '../../constants/theme';
import { useLayout } from '../../hooks/useLayout';
import { useRecorder } from '../../hooks/useRecorder';
import { selectIsDuramax } from '../../store/vehiclesSlice';

const TOOLS = [
  { route: 'Plot', title: 'Plot', icon: 'chart-line' },
  { route: 'Timers', title: 'Timers', icon: 'timer-outline' },
  { route: 'Statistics', title: 'Stats', icon: 'chart-histogram' },
  { route: 'Service', title: 'Service', icon: 'wrench' },
  { route: 'WebView', title: 'Web View', icon: 'web' },
];

function ToolButton({ title, label = title, icon, tone, isActive, onPress }) {
  const { isCompact, isNarrow } = useLayout();
  return (
    <Touchable
      label={label}
      style={[styles.tool, isCompact && styles.compactTool]}
      onPress={onPress}
    >
      <IconTile name={icon} tone={tone} size={isNarrow || isCompact ? 40 : 44} />
      {(!isCompact || isActive) && (
        <AppText
          variant="caption"
          tone={isActive ? tone : 'secondary'}
          allowFontScaling={false}
          style={isNarrow && styles.narrowTitle}
        >
          {title}
        </AppText>
      )}
    </Touchable>
  );
}

function RecordButton() {
  const { isRecording, elapsedText, toggleRecording } = useRecorder();
  return isRecording ? (
    <ToolButton
      title={elapsedText}
      label={`Stop recording, ${elapsedText}`}
      icon="stop"
      tone="error"
      isActive
      onPress={toggleRecording}
    />
  ) : (
    <ToolButton title="Record" icon="record-circle" tone="error" onPress={toggleRecording} />
  );
}

export function Toolbar() {
  const navigation = useNavigation();
  const isDuramax = useSelector(selectIsDuramax);
  const tools = TOOLS.filter(({ route }) => isDuramax || route !== 'Service');
  return (
    <Row isSpread gap={2} style={styles.toolbar}>
      {tools.map(({ route, ...tool }) => (
        <ToolButton key={route} onPress={() => navigation.navigate(route)} {...tool} />
      ))}
      <RecordButton />
    </Row>
  );
}

const styles = StyleSheet.create({
  toolbar: { maxWidth: 460 },
  tool: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE, alignItems: 'center', gap: 4 },
  compactTool: { flexDirection: 'row' },
  narrowTitle: { fontSize: 11 },
});
