import { customers, roles, type Routes } from '../../route.ts';

export const chatRoutes = {
  getChat: { method: 'GET', path: '/chat', access: customers },
  joinChat: { method: 'GET', path: '/chat/{threadId}', access: roles },
  getTranscript: { method: 'GET', path: '/chat/{threadId}/transcript', access: roles },
  leaveQueue: {
    method: 'DELETE',
    path: '/chat/{threadId}/hand-off',
    access: customers,
    allowsUnconfirmed: true,
  },

  getQueue: { method: 'GET', path: '/agent/chats', access: ['agent'] },
  getChatCustomer: { method: 'GET', path: '/agent/chats/{threadId}/customer', access: ['agent'] },
  claimChat: { method: 'POST', path: '/agent/chats/{threadId}/claim', access: ['agent'] },
  releaseChat: { method: 'POST', path: '/agent/chats/{threadId}/release', access: ['agent'] },
} as const satisfies Routes;
