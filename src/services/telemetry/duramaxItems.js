import definitions from '../../constants/duramaxItems.json';
import { GM_BUS_BY_PROTOCOL, GM_MODULES } from '../../constants/gmModules';
import { compileLazily } from '../obd/formula';

/** Lists the manufacturer items, addressed for a protocol. Other buses have none. */
export function listDuramaxItems(protocolId) {
  const bus = GM_BUS_BY_PROTOCOL[protocolId];
  if (!bus) return [];
  return definitions.map((definition) => {
    // Class 2 modules refuse a Mode 22 request without the trailing "send once" byte.
    const needsSuffix = bus === 'class2';
    return {
      ...definition,
      ...GM_MODULES[definition.module][bus],
      source: 'mfr',
      request: needsSuffix ? `${definition.request}01` : definition.request,
      decode: compileLazily(definition.formula),
    };
  });
}
