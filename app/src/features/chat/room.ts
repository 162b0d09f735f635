import type {
  ChatEvent,
  ChatFrame,
  MessageFrame,
  Transcript,
} from '@telecom/contract/features/chat/schemas';
import { API_BASE, fillPath, SOCKET_PROTOCOL } from '@telecom/contract/route';
import { routes } from '@telecom/contract/routes';

import { failureCode, isPassing, type FailureCode } from '../../api/api-error';
import { useSession } from '../../api/session';
import { serverOrigin } from '../../device/host';
import { currentLanguage } from '../../i18n/language';

const ACKNOWLEDGED_WITHIN_MS = 10_000;
const FIRST_RETRY_MS = 500;
const LONGEST_RETRY_MS = 15_000;

interface Member {
  /** Called before each connection: a socket cannot tell why it was refused, but a request can. */
  load: () => Promise<Transcript>;
  onEvent: (event: Exclude<ChatEvent, { type: 'refusal' }>) => void;
  onReachable: (isReachable: boolean) => void;
}

export type Room = ReturnType<typeof joinRoom>;

/** Stays in a thread's room, connecting again whenever the socket is lost. */
export function joinRoom({ load, onEvent, onReachable }: Member) {
  const awaited = new Map<string, { frame: MessageFrame; settle(failure?: FailureCode): void }>();
  let socket: WebSocket | undefined;
  let retry: ReturnType<typeof setTimeout> | undefined;
  let failures = 0;
  let hasLeft = false;

  const write = (frame: ChatFrame) => socket?.send(JSON.stringify(frame));

  async function connect() {
    clearTimeout(retry);
    retry = undefined;
    const transcript = await load().catch((error: unknown) => {
      if (!hasLeft && isPassing(failureCode(error))) tryLater();
    });
    if (hasLeft || !transcript) return;

    const seq = transcript.messages.at(-1)?.seq ?? 0;
    socket = openSocket(transcript.threadId, seq);
    socket.onopen = () => {
      write({ type: 'read', seq });
      for (const { frame } of awaited.values()) write(frame);
    };
    socket.onmessage = ({ data }) => hear(JSON.parse(data));
    socket.onclose = tryLater;
  }

  function hear(event: ChatEvent) {
    failures = 0;
    onReachable(true);
    if (event.type === 'refusal') return awaited.get(event.id ?? '')?.settle(event.code);
    onEvent(event);
    if (event.type !== 'message') return;

    const { id, seq, sender } = event.message;
    awaited.get(id)?.settle();
    if (sender === 'agent') write({ type: 'read', seq });
  }

  function hangUp() {
    if (socket) socket.onopen = socket.onmessage = socket.onclose = null;
    socket?.close();
    socket = undefined;
    for (const message of awaited.values()) message.settle('unreachable');
  }

  function tryLater() {
    hangUp();
    // One lost socket is no news: a server may only be making way for its next release.
    if (failures > 0) onReachable(false);
    const longest = Math.min(FIRST_RETRY_MS * 2 ** failures++, LONGEST_RETRY_MS);
    retry = setTimeout(connect, (longest * (1 + Math.random())) / 2);
  }

  void connect();
  return {
    /** Resolves to nothing once the server has the message, or to why it may not. */
    deliver: (frame: MessageFrame) =>
      new Promise<FailureCode | undefined>((resolve) => {
        const giveUp = () => (socket ? tryLater() : settle('unreachable'));
        const timer = setTimeout(giveUp, ACKNOWLEDGED_WITHIN_MS);
        function settle(failure?: FailureCode) {
          clearTimeout(timer);
          awaited.delete(frame.id);
          resolve(failure);
        }

        awaited.set(frame.id, { frame, settle });
        if (socket?.readyState === WebSocket.OPEN) write(frame);
        else if (retry) void connect();
      }),

    leave() {
      hasLeft = true;
      clearTimeout(retry);
      hangUp();
    },
  };
}

function openSocket(threadId: string, after: number): WebSocket {
  const path = API_BASE + fillPath(routes.joinChat.path, () => threadId);
  const url = `${serverOrigin().replace(/^http/, 'ws')}${path}?after=${after}&language=${currentLanguage()}`;
  const token = useSession.getState().session?.token;
  return new WebSocket(url, token ? [SOCKET_PROTOCOL, token] : []);
}
