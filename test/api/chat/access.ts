import { claimedRoom, waitingRoom } from '../../support/chat.ts';

export async function createOwnedIds(world, { employee, agent }) {
  const { threadId } = await claimedRoom(world, agent, await waitingRoom(world, employee));
  return { threadId };
}
