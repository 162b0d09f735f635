import type { ChatLink } from '@telecom/contract/features/chat/schemas';

import type { Context } from '../../../context.ts';
import type { Caller, Client } from '../../../http/handler.ts';
import type { Words } from './words-en.ts';

export interface Question {
  caller: Caller;
  client: Client;
  text: string;
  /** The SIM that an employee has chosen on Home. It is unchecked. */
  lineId: string | undefined;
}

export interface Reply {
  text: string;
  link?: ChatLink;
  quickReplies?: string[];
}

/** Answers from the caller's account, or gives null where the FAQ's own words must do. */
export type LookUp = (context: Context, question: Question, words: Words) => Promise<Reply | null>;
