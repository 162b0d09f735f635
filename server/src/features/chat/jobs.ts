import type { Work } from '../../jobs/work.ts';
import { requeueAbandonedChats } from './queue.ts';
import { notifyUnreadReplies } from './unread-replies.ts';

export const chatWork: Work[] = [notifyUnreadReplies, requeueAbandonedChats];
