import { describeRefusal } from '../adapter/describeRefusal';
import { ignoreLinkError } from '../adapter/LinkError';
import { getPayload } from '../adapter/parseReply';
import { readWithRetry } from '../adapter/readWithRetry';
import { selectMessage } from '../polling/pollRequest';
import { buildCustomItems } from './buildCustomItems';

async function readReplyBytes(session, item) {
  const { request, header = session.protocol.broadcastHeader, receiveFilter = null } = item;
  const settings = { header, receiveFilter, flowControlHeader: receiveFilter && header };
  const reply = await readWithRetry(session, request, { settings }).catch(ignoreLinkError);
  const message = reply && selectMessage(reply.messages, item, session.engineEcu);
  if (message) return { bytes: getPayload(message) };
  return {
    problem:
      reply?.refusals.length > 0
        ? describeRefusal(reply.refusals[0].code)
        : 'No module answered this request.',
  };
}

/** Reads an unsaved definition once. Resolves with `{ item, bytes, value }`, or with a `problem`. */
export async function testCustomItem({ connection, configuration, bus }, definition) {
  const { customItems, vehicle } = configuration.getState();
  const [item] = buildCustomItems(
    [definition, ...customItems.filter(({ id }) => id !== definition.id)],
    vehicle,
  );
  if (!item.isAvailable)
    return { problem: 'This header, or an item in the formula, does not fit this vehicle.' };

  const { bytes = [], problem } = item.request
    ? await readReplyBytes(connection.state.getState().session, item)
    : {};
  if (problem) return { problem };
  const value = item.decode(
    bytes,
    item.inputs.map(({ itemId }) => bus.getFreshSample(itemId)?.value),
  );
  return Number.isFinite(value)
    ? { item, bytes, value }
    : {
        bytes,
        problem: 'No result: the formula needs a missing byte or value, or divides by zero.',
      };
}
