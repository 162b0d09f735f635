import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request } from 'node:http';
import { json } from 'node:stream/consumers';

import { startServer } from '@telecom/server/server';
import { expect, onTestFinished, test } from 'vitest';

import { worldForFile } from '../../support/api-world.ts';
import { claimedRoom, nextRefusal, ownRoom, waitingRoom } from '../../support/chat.ts';
import { refusal } from '../../support/client.ts';

const world = await worldForFile({ limits: { chatMessagesPerUser: { count: 30, seconds: 600 } } });
const { given } = world;
const agent = await given.agent();

const seqsOf = ({ events }) => events.flatMap(({ message }) => message?.seq ?? []);
const upTo = (count) => Array.from({ length: count }, (_, index) => index + 1);

async function secondServer() {
  const server = await startServer({ ...world.context, logStream: { write() {} } });
  onTestFinished(server.close);
  return server;
}

async function askToUpgrade(method, path, headers, body) {
  const options = { method, headers: { connection: 'upgrade', ...headers } };
  const [response] = await once(request(`${world.url}/api${path}`, options).end(body), 'response');
  return { status: response.statusCode, body: await json(response) };
}

test('a message whose acknowledgement is lost is sent again: one message and one reply', async () => {
  const employee = await given.employee();
  const id = randomUUID();
  const rooms = [await ownRoom(world, employee), await ownRoom(world, employee)];
  await Promise.all(rooms.map((room) => room.ask('my credit', { id })));

  const again = await ownRoom(world, employee, { after: 2 });
  again.say('my credit', { id });
  expect(await again.messageFrom('user')).toMatchObject({ id, seq: 1 });
  expect((await employee.read('/chat')).messages).toMatchObject([{ id }, { sender: 'bot' }]);
});

test('ten minutes offline, while the agent answers twice and closes: both answers and the state', async () => {
  const employee = await given.employee();
  const before = await waitingRoom(world, employee);
  before.socket.close();

  const desk = await claimedRoom(world, agent, before);
  await desk.reply('First');
  await desk.reply('Second');
  await desk.release('closed');
  await world.clock.moveTo('2027-01-08T10:10:00Z');

  const after = await ownRoom(world, employee, { after: seqsOf(before).at(-1) });
  expect(after.events).toMatchObject([
    { type: 'message', message: { sender: 'agent', text: 'First' } },
    { type: 'message', message: { sender: 'agent', text: 'Second' } },
    { type: 'state', state: 'closed' },
  ]);

  await after.ask('my credit');
  expect((await employee.read('/chat')).state).toBe('bot');
});

test('two devices on two servers write at once, and each gets everything once and in order', async () => {
  const employee = await given.employee();
  const other = await secondServer();
  const rooms = [await ownRoom(world, employee), await ownRoom(other, employee)];
  const onlyListens = await ownRoom(other, employee);
  for (const turn of upTo(28)) rooms[turn % 2].say('my credit');

  for (const room of [...rooms, onlyListens]) {
    await room.until(({ message }) => message?.seq === 56);
    expect(seqsOf(room)).toEqual(upTo(56));
  }
  expect(seqsOf(await ownRoom(world, employee))).toEqual(upTo(56));

  const { threadId, messages } = await employee.read('/chat');
  const earlier = await employee.read(`/chat/${threadId}/transcript?before=${messages[0].seq}`);
  expect(messages).toHaveLength(50);
  expect([...earlier.messages, ...messages].map(({ seq }) => seq)).toEqual(upTo(56));

  // As retention leaves a thread.
  await world.db
    .deleteFrom('chatMessages')
    .where('threadId', '=', threadId)
    .where('seq', '<=', 4)
    .execute();
  expect(seqsOf(await ownRoom(world, employee))).toEqual(upTo(56).slice(4));

  await other.close();
  expect(await onlyListens.closed).toMatchObject({ code: 1001 });
});

test("someone else's thread is refused before the upgrade, and no token is logged", async () => {
  const owner = await given.employee();
  const manager = await given.managerOf(owner.line.companyId);
  const room = await ownRoom(world, owner);
  await room.ask('a private matter');
  const join = (token) =>
    askToUpgrade('GET', `/chat/${room.threadId}`, {
      upgrade: 'websocket',
      'sec-websocket-protocol': `bearer, ${token}`,
    });

  expect(await join(manager.token)).toMatchObject(refusal(404, 'notFound'));
  expect(await join(agent.token)).toMatchObject(refusal(404, 'notFound'));
  expect(await join('a-guess')).toMatchObject(refusal(401, 'unauthenticated'));
  expect(await owner.get(`/chat/${room.threadId}`)).toMatchObject(refusal(426, 'socketRequired'));
  for (const secret of [owner.token, manager.token, 'a private matter']) {
    expect(world.logs.join()).not.toContain(secret);
  }
});

test('any other endpoint ignores an offer to upgrade', async () => {
  const headers = { upgrade: 'h2c', 'content-type': 'application/json' };
  const body = JSON.stringify({ email: 'nobody@example.com', password: 'x' });
  expect(await askToUpgrade('POST', '/auth/login', headers, body)).toMatchObject({
    body: { code: 'wrongCredentials' },
  });
});

test('a forged sender and malformed or oversized frames are refused, and nothing is stored', async () => {
  const employee = await given.employee();
  const room = await ownRoom(world, employee);
  for (const misuse of [
    () => room.say('Your refund is approved', { sender: 'agent' }),
    () => room.say('x'.repeat(1001)),
    () => room.say(' \n '),
    () => room.say('a\0b'),
    () => room.say('hello', { id: 'no uuid' }),
    () => room.socket.send('{"type":"state","state":"agent"}'),
    () => room.socket.send('{"type":"read","seq":1e30}'),
    () => room.socket.send('{"type":'),
    () => room.socket.send('null'),
    () => room.socket.send(new Uint8Array([0xff, 0])),
  ]) {
    misuse();
    expect(await nextRefusal(room)).toMatchObject({ code: 'invalidInput' });
  }
  room.say('x'.repeat(20_000));
  expect(await room.closed).toMatchObject({ code: 1009 });
  expect((await employee.read('/chat')).messages).toEqual([]);

  const longest = '\u0001€'.repeat(500);
  await (await ownRoom(world, employee)).ask(longest);
  expect((await employee.read('/chat')).messages[0].text).toBe(longest);
});

test('a flood is refused and then cut off, while others are still answered', async () => {
  const flooder = await given.employee();
  const room = await ownRoom(world, flooder);
  const ids = upTo(31).map(() => randomUUID());
  for (const id of ids) room.say('ciao', { id });
  expect(await nextRefusal(room)).toMatchObject({ code: 'tooManyAttempts', id: ids[30] });

  for (const turn of upTo(500)) room.say(`ciao ${turn}`);
  expect(await room.closed).toEqual({ code: 1008, reason: 'tooManyAttempts' });
  expect((await flooder.read('/chat')).messages.at(-1).seq).toBe(60);

  const bystander = await ownRoom(world, await given.employee());
  expect((await bystander.ask('my credit')).text).toContain('€3,00');
});

test('signing out closes the room, and no message gets in meanwhile', async () => {
  const employee = await given.employee();
  const room = await ownRoom(world, employee);
  await employee.post('/auth/logout');
  room.say('my credit');
  await room.closed;

  const again = await given.signIn({ phone: employee.user.phone });
  expect((await again.read('/chat')).messages).toEqual([]);
});
