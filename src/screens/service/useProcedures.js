import { useMemo } from 'react';
import { shallowEqual, useSelector } from 'react-redux';
import { useServices } from '../../contexts/ServicesContext';
import { useRecords } from '../../hooks/useQuery';
import { listProcedures } from '../../services/procedures/procedureCatalog';
import { selectCommandFile } from '../../store/commandFileSlice';
import { selectVehicle } from '../../store/vehiclesSlice';

/** Leaves out what a reconnection rewrites, so that a procedure keeps its identity across one. */
function selectVehicleIdentity(state) {
  const { id, vin, profile, modelYear, protocol } = selectVehicle(state);
  return { id, vin, profile, modelYear, protocol };
}

export function useProcedures() {
  const { presetCommandFile } = useServices().platform;
  const vehicle = useSelector(selectVehicleIdentity, shallowEqual);
  const commandFile = useSelector(selectCommandFile);
  return useMemo(
    () => listProcedures(vehicle, [commandFile, presetCommandFile].filter(Boolean)),
    [vehicle, commandFile, presetCommandFile],
  );
}

/** Returns the runs of a procedure that have a result, newest first. */
export function useCompletedRuns(procedureId) {
  const { data: runs = [] } = useRecords(useServices().procedures.runs);
  return runs.filter((run) => run.procedureId === procedureId && run.result);
}
