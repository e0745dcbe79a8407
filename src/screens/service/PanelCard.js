import { StyleSheet } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Badge } from '../../components/common/Badge';
import { Card } from '../../components/common/Card';
import { Row } from '../../components/common/Stack';
import { useServices } from '../../contexts/ServicesContext';
import { useLiveValue } from '../../hooks/useLiveValue';
import { RUN_STATUSES } from './runStatuses';

/** Returns the whole seconds left in the current phase of a run, or null if it has no set length. */
export function useRemainingSeconds({ status, progress: { endMs } }) {
  const { clock } = useServices().platform;
  const isCountingDown = status === 'running' && endMs !== undefined;
  return useLiveValue(() =>
    isCountingDown ? Math.max(0, Math.ceil((endMs - clock.getMonotonicMs()) / 1000)) : null,
  );
}

/** The top card of a procedure, with the status of the runner beside its title. */
export function PanelCard({ title, run, children }) {
  const remainingSeconds = useRemainingSeconds(run);
  const { text, tone } = RUN_STATUSES[run.status];
  return (
    <Card>
      <Row gap={8}>
        <AppText variant="heading" style={styles.title}>
          {title}
        </AppText>
        <Badge
          tone={tone}
          text={remainingSeconds === null ? text : `${text} · ${remainingSeconds} s left`}
        />
      </Row>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1 },
});
