import { createObservable } from '../../utils/observable';
import { ignoreLinkError } from '../adapter/LinkError';

const MAX_RESULT_AGE_MS = 60000;
const EMPTY_STATE = { status: 'idle', fraction: 0, result: null };

/**
 * Holds the latest result of `readVehicle(session, onProgress)`, which resolves with null when the
 * vehicle does not answer. `status` is `idle`, `reading`, `ready` or `failed`.
 */
export function createVehicleReader({ platform, connection, configuration }, readVehicle) {
  const state = createObservable(EMPTY_STATE);
  let pendingRead = null;

  async function runRead(session) {
    state.setState({ status: 'reading', fraction: 0 });
    const data = await readVehicle(session, (fraction) => state.setState({ fraction })).catch(
      ignoreLinkError,
    );
    const result = data
      ? { ...data, engineEcu: session.engineEcu, createdAt: platform.clock.getEpochMs() }
      : null;
    pendingRead = null;
    state.setState(result ? { status: 'ready', result } : { status: 'failed' });
    return result;
  }

  /** Reads again, or joins the read in progress. Resolves with the result, or with null. */
  async function refresh() {
    const { session } = connection.state.getState();
    if (session) pendingRead ??= runRead(session);
    return pendingRead;
  }

  function refreshIfOutdated() {
    const { status, result } = state.getState();
    if (status !== 'ready' || platform.clock.getEpochMs() - result.createdAt > MAX_RESULT_AGE_MS)
      refresh();
  }

  const discardResult = () => state.setState(EMPTY_STATE);
  configuration.subscribeToKeys(['vehicleId'], discardResult);
  connection.state.subscribeToKeys(
    ['session'],
    ({ session }) => session && state.setState({ status: 'idle' }),
  );

  return { state, refresh, refreshIfOutdated, discardResult };
}
