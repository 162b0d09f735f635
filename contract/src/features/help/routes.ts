import { customers, type Routes } from '../../route.ts';

export const helpRoutes = {
  listFaqs: { method: 'GET', path: '/faqs', access: customers },
} as const satisfies Routes;
