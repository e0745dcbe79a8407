import { CheckRow } from '../../../components/common/CheckRow';
import { ProgressBar } from '../../../components/common/Progress';
import { Column } from '../../../components/common/Stack';
import { PanelCard, useRemainingSeconds } from '../PanelCard';

const STAGES = [
  { stage: 'idle', title: 'Let it idle', subtitle: '60 seconds, with your foot off the pedal' },
  {
    stage: 'ignitionOff',
    title: 'Switch the ignition off',
    subtitle: 'Leave it off for 30 seconds',
  },
  { stage: 'ignitionOn', title: 'Turn the key to Run', subtitle: 'Glowplug reconnects by itself' },
  { stage: 'codeCheck', title: 'Code check', subtitle: 'Looks for turbo learn faults' },
];

export function GuidedTurboLearnPanel({ run }) {
  const remainingSeconds = useRemainingSeconds(run);
  const isRunning = run.status === 'running';
  const currentIndex = STAGES.findIndex(({ stage }) => stage === run.progress.stage);

  function getStatus(index) {
    if (run.status === 'success' || index < currentIndex) return 'passed';
    return isRunning && index === currentIndex ? 'active' : 'pending';
  }

  return (
    <PanelCard title={(isRunning && STAGES[currentIndex]?.title) || 'After turbo work'} run={run}>
      {remainingSeconds !== null && (
        <ProgressBar
          label="Progress of this step"
          tone="warning"
          fraction={1 - (remainingSeconds * 1000) / run.progress.durationMs}
        />
      )}
      <Column>
        {STAGES.map(({ stage, ...rowProps }, index) => (
          <CheckRow key={stage} status={getStatus(index)} {...rowProps} />
        ))}
      </Column>
    </PanelCard>
  );
}
