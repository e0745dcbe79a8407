import { StyleSheet } from 'react-native';
import { AppText, Hint } from '../../../components/common/AppText';
import { Button } from '../../../components/common/Button';
import { DividedList } from '../../../components/common/Card';
import { Row } from '../../../components/common/Stack';
import { SwitchRow } from '../../../components/common/SwitchRow';
import { useServices } from '../../../contexts/ServicesContext';
import { splitIntoChunks } from '../../../utils/collections';
import { PanelCard } from '../PanelCard';

/** Each pair of actions moves one window up and down. */
function HoldButtons({ actions, onSelect }) {
  return splitIntoChunks(actions, 2).map((pair) => (
    <Row key={pair[0].actionId} gap={8}>
      <AppText variant="label" style={styles.windowName}>
        {pair[0].title.replace(/ up$/, '')}
      </AppText>
      {pair.map(({ actionId, title, isActive, isDisabled }, index) => (
        <Button
          key={actionId}
          title={index === 0 ? 'Up' : 'Down'}
          label={title}
          accessibilityHint="Moves while you hold it"
          isSecondary={!isActive}
          isDisabled={isDisabled}
          style={styles.holdButton}
          onPressIn={() => onSelect(actionId)}
          onPressOut={() => onSelect(null)}
        />
      ))}
    </Row>
  ));
}

function Switches({ actions, onSelect }) {
  return (
    <DividedList>
      {actions.map(({ actionId, title, isActive, isDisabled }) => (
        <SwitchRow
          key={actionId}
          title={title}
          isOn={isActive}
          isDisabled={isDisabled}
          onChange={(isOn) => onSelect(isOn ? actionId : null)}
        />
      ))}
    </DividedList>
  );
}

export function BodyControlPanel({ procedure, run }) {
  const { procedures } = useServices();
  const isOpen = run.status === 'running' && !run.isStopping;
  const hasCommands = (actionId) => Boolean(procedure.commands?.actions[actionId]);
  const actions = Object.entries(procedure.actions).map(([actionId, title]) => ({
    actionId,
    title,
    isActive: isOpen && run.progress.actionId === actionId,
    isDisabled: !isOpen || !hasCommands(actionId),
  }));
  const Controls = procedure.isHeld ? HoldButtons : Switches;
  const openTitle = procedure.isHeld ? 'Hold to move' : 'One at a time';

  return (
    <PanelCard title={isOpen ? openTitle : 'Start to unlock the controls'} run={run}>
      <Controls actions={actions} onSelect={procedures.selectAction} />
      {isOpen && actions.some(({ isDisabled }) => isDisabled) && (
        <Hint>The dimmed controls are not in your command file.</Hint>
      )}
    </PanelCard>
  );
}

const styles = StyleSheet.create({
  windowName: { flex: 1 },
  holdButton: { width: '29%', paddingHorizontal: 0 },
});
