import { createObdTransport } from '../src/platform/transports/createObdTransport';
import { waitFor } from '../src/utils/timing';

/**
 * An ObdTransport without hardware.
 *
 * - `replies` maps a command to its reply text, such as `41 0C 1A F8`, `NO DATA` or `?`. Null
 *   means no reply at all. The table is read on every request, so a test can change it.
 * - `respond(command)` answers the commands that are not in the table.
 * - Each reply takes `delayMs`, or longer to stay within `maxRequestsPerSecond`.
 * - `dropLink()` on the result simulates a lost connection, and `setRequestLimit` a new limit.
 */
export function createFakeTransport({
  clock,
  replies = {},
  respond = () => '?',
  delayMs = 20,
  maxRequestsPerSecond = Infinity,
  isReachable = true,
  onCommand,
}) {
  let replyDelayMs;
  function setRequestLimit(requestsPerSecond = maxRequestsPerSecond) {
    replyDelayMs = Math.max(delayMs, 1000 / requestsPerSecond);
  }
  setRequestLimit();

  function getReply(command) {
    const withoutResponseCount = command.replace(/^((?:[\dA-F]{2})+)[\dA-F]$/, '$1');
    const key = [command, withoutResponseCount].find((candidate) => candidate in replies);
    return key === undefined ? respond(command) : replies[key];
  }

  async function connectStream({ onText }) {
    await waitFor(clock, delayMs);
    if (!isReachable) throw new Error('The fake adapter is unreachable');
    return {
      async write(text) {
        const command = text.trim();
        onCommand?.(command);
        const reply = getReply(command);
        if (reply !== null) clock.startTimeout(() => onText(`${reply}\r\r>`), replyDelayMs);
      },
      disconnect() {},
    };
  }

  const transport = createObdTransport(connectStream);
  return { ...transport, dropLink: transport.close, setRequestLimit };
}
