/** Options for a FakeTransport that answers only from a table, without headers, one PID at a time. */
export function createTableAdapter(replies) {
  return {
    respond: (command) => (command.startsWith('AT') ? 'OK' : 'NO DATA'),
    replies: {
      ATZ: 'ELM327 v1.5',
      ATI: 'ELM327 v1.5',
      ATRV: '12.6V',
      ATDPN: 'A6',
      // Supports PIDs 04, 05, 0C and 0D.
      '0100': '41 00 18 18 00 00',
      '0104': '41 04 66',
      '0105': '41 05 82',
      '010C': '41 0C 1A F8',
      '010D': '41 0D 40',
      ...replies,
    },
  };
}
