import { useEffect, useState } from 'react';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { Callout } from '../../components/common/Callout';
import { EmptyState } from '../../components/common/EmptyState';
import { LeaveGuard } from '../../components/common/LeaveGuard';
import { Screen } from '../../components/common/Screen';
import { ConnectionNotice } from '../../components/connection/ConnectionNotice';
import { useServices } from '../../contexts/ServicesContext';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useServiceState } from '../../hooks/useServiceState';
import { getDefinition } from '../../services/procedures/procedureCatalog';
import { BodyControlPanel } from './panels/BodyControlPanel';
import { CommandStepsPanel } from './panels/CommandStepsPanel';
import { CylinderDropPanel } from './panels/CylinderDropPanel';
import { GuidedTurboLearnPanel } from './panels/GuidedTurboLearnPanel';
import { InjectorBalancePanel } from './panels/InjectorBalancePanel';
import { PreconditionList } from './PreconditionList';
import { StartDialog } from './StartDialog';
import { useProcedures } from './useProcedures';

const PANELS_BY_TASK = {
  bodyControl: BodyControlPanel,
  commandSteps: CommandStepsPanel,
  cylinderDrop: CylinderDropPanel,
  guidedTurboLearn: GuidedTurboLearnPanel,
  injectorBalance: InjectorBalancePanel,
};

const BLOCKERS = {
  noCommands: {
    title: 'This needs a command file',
    message:
      'The commands for this truck are not public, and Glowplug never guesses them. You can import them from your own service information.',
    actionTitle: 'Import a command file',
    route: 'CommandFile',
  },
  profileMismatch: {
    title: 'The VIN shows another engine',
    message: 'Commands are blocked, because they could do something else on this vehicle.',
    actionTitle: 'Check the engine choice',
    route: 'Connect',
  },
};

function Outcome({ status, message, hasFinding, needsIgnitionOff }) {
  if (needsIgnitionOff) {
    return (
      <Callout
        tone="error"
        title="Switch the ignition off"
        message={`${message} The truck did not confirm the stop command.`}
      />
    );
  }
  return (
    <Callout tone={status === 'success' && !hasFinding ? 'success' : 'warning'} message={message} />
  );
}

function MainButton({ run: { status, procedure, canStart, isStopping }, onStart }) {
  const { procedures } = useServices();
  if (status !== 'running')
    return <Button title="Start" isDisabled={!canStart} onPress={onStart} />;
  if (procedure.actions)
    return <Button title="Finish" isBusy={isStopping} onPress={procedures.finishBodyControl} />;
  return <Button title="Stop" tone="error" isBusy={isStopping} onPress={procedures.stop} />;
}

function OpenProcedure({ run, navigation }) {
  const { procedures, notices } = useServices();
  const { procedure, outcome } = run;
  const [cylinder, setCylinder] = useState(1);
  const startDialog = useDisclosure();
  const isRunning = run.status === 'running';
  const Panel = PANELS_BY_TASK[procedure.task];
  const blocker = BLOCKERS[procedure.blocker];

  function startRun() {
    if (procedures.startRun({ isConfirmed: true, cylinder })) return;
    notices.emit({ tone: 'warning', message: 'Not started: a condition is no longer met.' });
  }

  const footer = (
    <>
      {outcome && <Outcome {...outcome} />}
      <MainButton run={run} onStart={startDialog.open} />
    </>
  );

  return (
    <Screen title={procedure.title} footer={footer}>
      {!isRunning && <ConnectionNotice purpose="check the conditions" />}
      {blocker && (
        <Callout
          title={blocker.title}
          message={blocker.message}
          actions={[
            { title: blocker.actionTitle, onPress: () => navigation.navigate(blocker.route) },
          ]}
        />
      )}
      {!blocker && (
        <Panel procedure={procedure} run={run} cylinder={cylinder} onSelectCylinder={setCylinder} />
      )}
      {procedure.advice && !isRunning && <Callout icon="road-variant" {...procedure.advice} />}
      <PreconditionList run={run} />
      <Callout tone="warning" message={procedure.safetyText} />
      <AppText variant="caption" tone="secondary">
        Conditions: {procedure.source}
        {procedure.commands && `\nCommands: ${procedure.commands.source}`}
      </AppText>
      {startDialog.isOpen && (
        <StartDialog procedure={procedure} onConfirm={startRun} onClose={startDialog.close} />
      )}
      <LeaveGuard
        isActive={isRunning}
        title="Stop and leave?"
        message="The procedure cannot run without this screen."
        confirmTitle="Stop and leave"
        cancelTitle="Stay"
        onLeave={procedures.stop}
      />
    </Screen>
  );
}

export function ProcedureScreen({ navigation, route }) {
  const { procedureId } = route.params;
  const { procedures } = useServices();
  const procedure = useProcedures().find(({ id }) => id === procedureId);
  const run = useServiceState(procedures);

  useEffect(() => {
    if (procedure) procedures.open(procedure);
    return procedures.close;
  }, [procedures, procedure]);

  if (run.procedure) return <OpenProcedure run={run} navigation={navigation} />;
  return (
    <Screen title={getDefinition(procedureId).title}>
      {!procedure && (
        <EmptyState
          icon="wrench"
          title="Not for this vehicle"
          message="Go back to see what applies to the connected vehicle."
        />
      )}
    </Screen>
  );
}
