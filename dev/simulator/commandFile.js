import definitions from '../../src/constants/procedures/definitions.json';
import { parseCommandFile } from '../../src/services/procedures/commandFile';
import { listIndexes } from '../../src/utils/collections';
import { formatHex } from '../../src/utils/hex';
import { SIMULATOR_CONTROL_IDS, SIMULATOR_REGENERATION_PID } from './deviceControl';
import { VEHICLES } from './vehicles';

const TARGETS = [
  { profile: 'LLY', protocol: 'class2' },
  { profile: 'LBZ', protocol: 'can' },
  { profile: 'LLM', protocol: 'can' },
];

function defineCommands({ id, actions, parameter, needsExhaustLimit }, protocol) {
  const controlId = formatHex(SIMULATOR_CONTROL_IDS[id]);
  const padding = protocol === 'class2' ? ' 00 00 00 00 00' : '';
  const defineControl = (argument) => ({
    send: `AE ${controlId} ${argument}${padding}`,
    expect: `EE ${controlId}`,
    timeoutMs: 3000,
  });

  if (actions) {
    return {
      actions: Object.fromEntries(
        Object.keys(actions).map((actionId, index) => [
          actionId,
          [defineControl(formatHex(index + 1))],
        ]),
      ),
    };
  }
  if (parameter)
    return {
      cylinderBytes: listIndexes(8).map((index) => formatHex(index + 1)),
      steps: [defineControl('{cylinder}')],
    };
  if (!needsExhaustLimit) return { steps: [defineControl('01'), { waitMs: 6000 }] };
  const statusPid = formatHex(SIMULATOR_REGENERATION_PID);
  const awaitCompletion = {
    send: `22 ${statusPid}`,
    expect: `62 ${statusPid} 01`,
    timeoutMs: 1000,
    repeatEveryMs: 2000,
  };
  return {
    timeLimitMs: 120000,
    maxExhaustTempC: 700,
    steps: [defineControl('01'), awaitCompletion],
  };
}

/** Commands that only the simulator understands. The VIN list keeps them from any real truck. */
export const SIMULATOR_COMMAND_FILE_TEXT = JSON.stringify({
  format: 'glowplug-commands',
  version: 1,
  source: 'The Glowplug simulator. Not for real vehicles.',
  vins: [VEHICLES.lly.vin, VEHICLES.lbz.vin, VEHICLES.lmm.vin],
  procedures: TARGETS.flatMap((target) =>
    definitions
      .filter(({ module, profiles }) => module && profiles.includes(target.profile))
      .map((definition) => ({
        id: definition.id,
        ...target,
        ...defineCommands(definition, target.protocol),
      })),
  ),
});

export const SIMULATOR_COMMAND_FILE = parseCommandFile(SIMULATOR_COMMAND_FILE_TEXT);
