import { formatVehicleName, isDuramax } from '../../constants/engineProfiles';
import { MONITOR_NAMES } from '../../constants/monitorNames';
import { formatDate, formatExportFileName, formatTime } from '../../utils/dates';
import { formatValueWithUnit } from '../../utils/itemDisplay';
import { formatTestResult } from '../emissions/formatTest';
import { getTestName } from '../emissions/testNames';
import { getModuleName } from '../obd/ecus';
import { describeCode } from './describeCode';

function formatSection(title, lines) {
  return [
    title.toUpperCase(),
    ...(lines.length > 0 ? lines : ['None']).map((line) => `  ${line}`),
  ].join('\n');
}

function formatReport({ scan, tests, vehicle, unitSystem, getDisplay }) {
  const moduleContext = { engineEcu: scan.engineEcu, isGmTruck: isDuramax(vehicle) };
  const formatCode = ({ ecu, code, kinds }) =>
    `${code} (${getModuleName(ecu, moduleContext)}; ${kinds.join(', ')}) ${describeCode(code)}`;
  const formatFrameValue = ({ itemId, value }) =>
    `${getDisplay(itemId).item.label}: ${formatValueWithUnit(value, getDisplay(itemId))}`;
  const formatTest = (test) =>
    `${getTestName(test).title} (${getTestName(test).detail}): ${formatTestResult(test, unitSystem)}`;

  const sections = [
    formatSection('Glowplug diagnostic report', [
      `Date: ${formatDate(scan.createdAt)}, ${formatTime(scan.createdAt)}`,
      `Vehicle: ${formatVehicleName(vehicle)}`,
      `VIN: ${vehicle.vin ?? 'not reported'}`,
      `Check-engine light: ${scan.readiness.isMilOn ? 'on' : 'off'}`,
      `Stored codes counted by the vehicle: ${scan.readiness.codeCount}`,
    ]),
    formatSection('Trouble codes', scan.codes.map(formatCode)),
    ...scan.freezeFrames.map(({ code, values }) =>
      formatSection(`Freeze frame for ${code}`, values.map(formatFrameValue)),
    ),
    formatSection(
      'Readiness',
      scan.readiness.monitors.map(
        ({ id, isComplete }) => `${MONITOR_NAMES[id]}: ${isComplete ? 'complete' : 'not complete'}`,
      ),
    ),
    formatSection(
      'Failing monitor tests',
      tests?.filter(({ result }) => result === 'fail').map(formatTest) ?? ['Could not be read'],
    ),
  ];
  return `${sections.join('\n\n')}\n`;
}

/** Describes, for the export service, a text report of the latest scan and the monitor tests. */
export function describeMechanicReport({ troubleCodes, emissions, configuration, catalog }) {
  const scan = troubleCodes.state.getState().result;
  const { vehicle, settings } = configuration.getState();
  return {
    fileName: formatExportFileName('report', scan.createdAt, 'txt'),
    mimeType: 'text/plain',
    async getChunk() {
      const emissionsReport = (await emissions.refresh()) ?? emissions.state.getState().result;
      return formatReport({
        scan,
        tests: emissionsReport?.tests,
        vehicle,
        unitSystem: settings.unitSystem,
        getDisplay: catalog.getDisplay,
      });
    },
  };
}
