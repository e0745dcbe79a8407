import { GM_MODULES } from '../../src/constants/gmModules';
import { PROTOCOLS } from '../../src/services/adapter/protocols';
import { createGmHandlers } from './deviceControl';
import { createObdHandlers } from './diagnostics';
import { createVehicleModel } from './vehicleModel';

const CLASS_2_BROADCAST_HEADER = '6CFEF1';

function getAddress(moduleName, protocol) {
  const { can, class2 } = GM_MODULES[moduleName];
  if (protocol.idLength === 8) return { header: `DA${class2.ecu}F1`, ecu: `18DAF1${class2.ecu}` };
  return protocol.isCan ? can : class2;
}

/** Creates the ECUs and the physics of a vehicle from a definition in vehicles.js. */
export function createSimulatedVehicle(vehicleDefinition, clock) {
  const protocol = PROTOCOLS[vehicleDefinition.protocolId];
  const model = createVehicleModel(vehicleDefinition, clock);

  const ecus = vehicleDefinition.ecus.map((ecuDefinition) => {
    const context = { ecuDefinition, vehicleDefinition, model, clock, isCan: protocol.isCan };
    const obdHandlers = ecuDefinition.pids ? createObdHandlers(context) : {};
    const gmHandlers = vehicleDefinition.isDiesel ? createGmHandlers(context) : {};
    return { ...getAddress(ecuDefinition.name, protocol), obdHandlers, gmHandlers };
  });

  /** Returns `[{ ecu, message }]`. A null `physicalHeader` is the OBD-II broadcast. */
  function handleRequest([service, ...parameters], physicalHeader) {
    if (!model.getState().isIgnitionOn) return [];
    if (physicalHeader === CLASS_2_BROADCAST_HEADER) {
      ecus.forEach(({ gmHandlers }) => gmHandlers[service]?.(parameters));
      return [];
    }
    return ecus
      .filter(({ header }) => physicalHeader === null || physicalHeader === header)
      .flatMap(({ ecu, obdHandlers, gmHandlers }) => {
        const handler = obdHandlers[service] ?? (physicalHeader && gmHandlers[service]);
        return handler ? handler(parameters).map((message) => ({ ecu, message })) : [];
      });
  }

  return { protocolId: protocol.id, model, handleRequest };
}
