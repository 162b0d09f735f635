import { enterRoom } from '../../dev/chat-room.ts';
import { bodyOf } from './client.ts';

export async function ownRoom({ url }, customer, query) {
  const { threadId } = await customer.read('/chat');
  return enterRoom(url, { token: customer.token, threadId, language: 'en', ...query });
}

/** The room of a customer who has asked for a person. */
export async function waitingRoom(world, customer) {
  const room = await ownRoom(world, customer);
  room.say('Talk to a person');
  await room.until(({ state }) => state === 'waitingAgent');
  return room;
}

/** The agent's side of a chat that they claim. */
export async function claimedRoom({ url }, agent, { threadId }) {
  bodyOf(await agent.post(`/agent/chats/${threadId}/claim`));
  const room = await enterRoom(url, { token: agent.token, threadId });
  return {
    ...room,
    release: (state) => agent.post(`/agent/chats/${threadId}/release`, { state }).then(bodyOf),
    reply(text) {
      room.say(text);
      return room.messageFrom('agent');
    },
  };
}

export const nextRefusal = (room) => room.until(({ type }) => type === 'refusal');
