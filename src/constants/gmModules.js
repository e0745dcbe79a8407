/** GM's name for each bus, by ELM327 protocol number. The trucks use no other protocol. */
export const GM_BUS_BY_PROTOCOL = { 2: 'class2', 6: 'can' };

export const GM_BUS_NAMES = { can: 'CAN', class2: 'Class 2' };

/**
 * Request header and responding ECU of each module. The adapter needs `receiveFilter` to hear a
 * CAN module that replies outside 7E8 to 7EF.
 */
export const GM_MODULES = {
  engine: {
    name: 'Engine module',
    can: { header: '7E0', ecu: '7E8', receiveFilter: null },
    class2: { header: '6C10F1', ecu: '10', receiveFilter: null },
  },
  transmission: {
    name: 'Transmission module',
    can: { header: '7E2', ecu: '7EA', receiveFilter: null },
    class2: { header: '6C18F1', ecu: '18', receiveFilter: null },
  },
  body: {
    name: 'Body module',
    can: { header: '241', ecu: '641', receiveFilter: '641' },
    class2: { header: '6C40F1', ecu: '40', receiveFilter: null },
  },
};
