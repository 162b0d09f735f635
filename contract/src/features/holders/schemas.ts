import { z } from 'zod';

import { fileLink, signedQuery, XLSX } from '../../files.ts';
import { languages } from '../../language.ts';
import { billingId, pageOf, pageQuery, text, type SchemasFor } from '../../schema.ts';
import { lineFilter, lineParams } from '../lines/schemas.ts';
import type { holderRoutes } from './routes.ts';
import { LONGEST_LABEL, looksDamaged, rowProblems, spreadsheetLimits, tidyLabel } from './rules.ts';

const label = text(LONGEST_LABEL)
  .overwrite(tidyLabel)
  .refine((tidy) => !looksDamaged(tidy), 'must be readable text')
  .transform((tidy) => tidy || null)
  .nullish()
  .describe('Null or empty clears it. Left out, it stays as it is.');

const holder = z.object({ holderName: z.string().nullable(), costCentre: z.string().nullable() });
export type Holder = z.output<typeof holder>;

const row = z.int().describe('Its number in the spreadsheet.');

const importResult = z.object({
  sheet: z.string().nullable().describe('The one that was read, if the workbook has several.'),
  counts: z.object({ changed: z.int(), unchanged: z.int(), unusable: z.int() }),
  changes: z
    .array(z.object({ row, lineId: z.string(), number: z.string(), before: holder, after: holder }))
    .describe('The first 1,000.'),
  problems: z
    .array(
      z.object({ row, number: z.string().describe('As written.'), problem: z.enum(rowProblems) }),
    )
    .describe('The first 1,000.'),
});
export type ImportResult = z.output<typeof importResult>;

export const holderSchemas = {
  editHolder: {
    summary: "Set a line's holder and cost centre",
    params: lineParams,
    body: z.strictObject({ holderName: label, costCentre: label }),
    output: holder,
    example: { body: { holderName: 'Giulia Bellandi', costCentre: 'Progettazione' } },
  },
  listCostCentres: {
    summary: "List the cost centres that the company's lines have, by name",
    query: pageQuery.extend({ q: text(LONGEST_LABEL).default('') }),
    output: pageOf(z.object({ name: z.string(), lines: z.int() })),
    example: { query: { q: 'amm' } },
  },
  importHolders: {
    summary: 'Set holders and cost centres from the CSV or XLSX file in the body',
    // Strict, or a misspelt `dryRun` would apply the file.
    query: z.strictObject({
      dryRun: z.stringbool().default(false).describe('Only tell what would change.'),
    }),
    rawBody: { maxBytes: spreadsheetLimits.bytes },
    output: importResult,
    example: { query: { dryRun: 'true' } },
  },
  createLinesExportLink: {
    summary: 'Make a link to an XLSX of the lines that match a filter',
    body: lineFilter,
    output: fileLink,
    example: { body: { kind: 'mobile' } },
  },
  openLinesExport: {
    summary: 'Give the XLSX that a link names',
    query: signedQuery.extend({
      ...lineFilter.shape,
      userId: z.guid(),
      companyId: billingId,
      language: z.enum(languages),
    }),
    produces: XLSX,
  },
} satisfies SchemasFor<typeof holderRoutes>;
