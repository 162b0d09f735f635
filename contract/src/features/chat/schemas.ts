import { z } from 'zod';

import type { ErrorCode } from '../../errors.ts';
import { languages } from '../../language.ts';
import { billingId, cents, instant, text, type SchemasFor } from '../../schema.ts';
import { user } from '../accounts/schemas.ts';
import { faqScreens } from '../help/rules.ts';
import { lineStatuses } from '../lines/rules.ts';
import type { chatRoutes } from './routes.ts';
import { chatStates, MAX_MESSAGE_LENGTH, senders } from './rules.ts';

const params = z.object({ threadId: z.uuid() });
const seq = z.int32().nonnegative();
const seqInQuery = z.coerce.number().pipe(seq);

const link = z.object({
  screen: z.enum(faqScreens),
  lineId: z.string().optional(),
  iso2: z.string().optional(),
});
export type ChatLink = z.output<typeof link>;

export const chatMessage = z.object({
  id: z.string(),
  seq: z.int().describe('Counts from 1 in each thread, with no gaps.'),
  sender: z.enum(senders),
  text: z.string(),
  sentAt: instant,
  link: link.nullable().describe('The screen that an answer is about.'),
  quickReplies: z.array(z.string()),
  isUnconfirmed: z.boolean().describe('Only the mobile network vouched for its sender.'),
});
export type ChatMessage = z.output<typeof chatMessage>;

const transcript = z.object({
  threadId: z.string(),
  state: z.enum(chatStates),
  stateVersion: z
    .int()
    .describe('Rises with each change, so that the later of two states is known.'),
  messages: z.array(chatMessage).describe('The latest 50, oldest first.'),
});
export type Transcript = z.output<typeof transcript>;

/** What a client sends in the room. The session says who the sender is. */
export const chatFrame = z.discriminatedUnion('type', [
  z.strictObject({
    type: z.literal('message'),
    id: z.uuid(),
    text: text(MAX_MESSAGE_LENGTH).trim().min(1),
    lineId: billingId.optional(),
  }),
  z.strictObject({ type: z.literal('read'), seq }),
]);
export type ChatFrame = z.output<typeof chatFrame>;
export type MessageFrame = Extract<ChatFrame, { type: 'message' }>;

/** What the room sends. */
export type ChatEvent =
  | { type: 'message'; message: ChatMessage }
  | ({ type: 'state' } & Pick<Transcript, 'state' | 'stateVersion'>)
  | { type: 'refusal'; code: ErrorCode; id?: string; detail?: string };

const queuedChat = user.pick({ companyName: true, email: true, phone: true }).extend({
  threadId: z.string(),
  lastText: z.string().nullable().describe("The customer's latest message."),
  waitingSeconds: z.int().nullable().describe('Null if the customer has had their answer.'),
});
export type QueuedChat = z.output<typeof queuedChat>;

const customer = user.extend({
  vatNumber: z.string(),
  billingAccount: z.string(),
  lines: z
    .array(
      z.object({
        number: z.string(),
        status: z.enum(lineStatuses),
        offerName: z.string(),
        creditCents: cents.nullable(),
      }),
    )
    .describe("An employee's SIMs."),
  invoices: z
    .object({ unpaid: z.int(), overdue: z.int(), dueCents: cents })
    .nullable()
    .describe("What a manager's company owes."),
});

export const chatSchemas = {
  getChat: {
    summary: "Give the caller's own thread, which lasts as long as their login",
    output: transcript,
  },
  joinChat: {
    summary: "Join a thread's WebSocket room, offering the subprotocols `bearer` and the token",
    params,
    query: z.object({
      after: seqInQuery.default(0).describe('The last `seq` received. Later ones are replayed.'),
      language: z.enum(languages).optional().describe('In place of `Accept-Language`.'),
    }),
    opens: 'socket',
    example: { query: { after: 0, language: 'it' } },
  },
  getTranscript: {
    summary: "Give a thread's state and a page of its messages",
    params,
    query: z.object({ before: seqInQuery.optional().describe('A `seq`, for earlier messages.') }),
    output: transcript,
    example: { query: { before: 51 } },
  },
  leaveQueue: {
    summary: 'Stop waiting for an agent. It does nothing once one has taken the chat',
    params,
  },
  getQueue: {
    summary: "List the caller's chats and the first 50 that are waiting, the longest wait first",
    output: z.object({
      mine: z.array(queuedChat),
      waiting: z.array(queuedChat),
      waitingCount: z.int(),
    }),
  },
  getChatCustomer: {
    summary: "Give a summary of a chat's customer",
    params,
    output: customer,
  },
  claimChat: {
    summary: 'Take a waiting chat. To every other agent it is then not found',
    params,
  },
  releaseChat: {
    summary: 'Hand a chat back to the assistant, or close it',
    params,
    body: z.object({ state: z.enum(['bot', 'closed']) }),
    example: { body: { state: 'closed' } },
  },
} satisfies SchemasFor<typeof chatRoutes>;
