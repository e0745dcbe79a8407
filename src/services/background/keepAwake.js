/** Keeps the screen on while connected, and through the ignition-off stage of a procedure. */
export function startKeepAwake({ platform, connection, procedures }) {
  let isAwake = false;

  function update() {
    const needsScreen =
      connection.state.getState().session !== null ||
      procedures.state.getState().status === 'running';
    if (needsScreen === isAwake) return;
    isAwake = needsScreen;
    platform.setKeepAwake(isAwake);
  }

  connection.state.subscribe(update);
  procedures.state.subscribe(update);
}
