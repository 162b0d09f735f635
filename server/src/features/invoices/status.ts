// An invoice's status is worked out as it is read, so it turns overdue at midnight exactly.
import type { InvoiceStatus } from '@telecom/contract/features/invoices/rules';
import { sql } from 'kysely';

/** Credit notes and zero invoices ask for no money, so they are never owed. */
export const isOwed = sql<boolean>`(not invoices.is_paid and invoices.amount_cents > 0)`;

export const isOverdueOn = (today: string) =>
  sql<boolean>`(${isOwed} and invoices.due_at < ${today})`;

export const statusOn = (today: string) => sql<InvoiceStatus>`
  case
    when invoices.is_paid then 'paid'
    when ${isOverdueOn(today)} then 'overdue'
    else 'unpaid'
  end
`;
