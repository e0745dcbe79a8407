import { useServices } from '../../contexts/ServicesContext';
import { useServiceState } from '../../hooks/useServiceState';
import { AppText } from './AppText';
import { TextButton } from './Button';
import { Card } from './Card';
import { ProgressBar } from './Progress';
import { Column, Row } from './Stack';

/** Inline rather than modal: iOS cannot present the share sheet while a modal is closing. */
export function ExportProgress() {
  const { exporter } = useServices();
  const { fraction } = useServiceState(exporter);
  if (fraction === null) return null;
  return (
    <Card>
      <Row gap={16}>
        <Column isFlexible gap={8}>
          <AppText variant="label">Exporting… {Math.round(fraction * 100)}%</AppText>
          <ProgressBar label="Export progress" fraction={fraction} />
        </Column>
        <TextButton title="Cancel" onPress={exporter.cancelExport} />
      </Row>
    </Card>
  );
}
