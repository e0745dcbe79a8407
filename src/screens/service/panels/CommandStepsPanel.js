import { useMemo } from 'react';
import { FigureRow } from '../../../components/common/FigureRow';
import { ProgressBar } from '../../../components/common/Progress';
import { ValueTiles } from '../../../components/items/ValueTiles';
import { useServices } from '../../../contexts/ServicesContext';
import { useLiveValue } from '../../../hooks/useLiveValue';
import { listExhaustItemIds } from '../../../services/procedures/preconditions';
import { formatDuration, MISSING_VALUE } from '../../../utils/formatting';
import { PanelCard } from '../PanelCard';

/** The learns, the adapt reset and regeneration: progress through the steps, and related live values. */
export function CommandStepsPanel({ procedure, run }) {
  const { catalog, platform } = useServices();
  const isRunning = run.status === 'running';
  const elapsedText = useLiveValue(() =>
    isRunning ? formatDuration(platform.clock.getMonotonicMs() - run.startMs) : MISSING_VALUE,
  );
  const itemIds = useMemo(
    () => procedure.watchedItemIds ?? listExhaustItemIds(catalog.getAvailableItem),
    [procedure, catalog],
  );
  const stepCount = procedure.commands?.steps.length;
  const { stepIndex } = run.progress;
  const hasStarted = stepIndex !== undefined;

  return (
    <>
      <PanelCard title={procedure.summary} run={run}>
        <FigureRow
          figures={[
            { label: 'Elapsed', value: elapsedText },
            {
              label: 'Step',
              value: hasStarted ? `${stepIndex + 1} of ${stepCount}` : MISSING_VALUE,
            },
            { label: 'Time limit', value: formatDuration(procedure.timeLimitMs) },
          ]}
        />
        {isRunning && (
          <ProgressBar label="Progress" tone="warning" fraction={(stepIndex + 0.5) / stepCount} />
        )}
      </PanelCard>
      <ValueTiles itemIds={itemIds} />
    </>
  );
}
