import { useIsConnected, useServiceState } from '../../hooks/useServiceState';
import { AppText } from '../common/AppText';
import { Callout } from '../common/Callout';
import { Card } from '../common/Card';
import { ProgressBar } from '../common/Progress';

/** The progress or failure of a vehicle reader. `subject` names what it reads. */
export function ReaderStatus({ reader, subject }) {
  const { status, fraction } = useServiceState(reader);
  const isConnected = useIsConnected();
  if (status === 'reading') {
    return (
      <Card>
        <AppText variant="label">Reading {subject}…</AppText>
        <ProgressBar label={`Reading ${subject}`} fraction={fraction} />
      </Card>
    );
  }
  if (status !== 'failed' || !isConnected) return null;
  return (
    <Callout
      tone="warning"
      title={`The ${subject} could not be read`}
      message="Check that the key is in Run."
      actions={[{ title: 'Try again', onPress: reader.refresh }]}
    />
  );
}
