import { z } from 'zod';

import { pageOf, text, type SchemasFor } from '../../schema.ts';
import type { helpRoutes } from './routes.ts';
import { faqCategories, faqScreens, MAX_QUESTION_LENGTH } from './rules.ts';

const faq = z.object({
  id: z.string(),
  category: z.enum(faqCategories),
  question: z.string(),
  answer: z.string(),
  screen: z.enum(faqScreens).nullable().describe('The screen that the answer is about.'),
});
export type Faq = z.output<typeof faq>;

export const helpSchemas = {
  listFaqs: {
    summary: "List or search the FAQs for the caller's role, in the language of `Accept-Language`",
    query: z.object({
      q: text(MAX_QUESTION_LENGTH)
        .default('')
        .describe('A question in either language. The best match comes first; none if none fits.'),
    }),
    output: pageOf(faq),
    example: { query: { q: 'quanti giga mi restano?' } },
  },
} satisfies SchemasFor<typeof helpRoutes>;
