import type { LineSummary } from '@telecom/contract/features/lines/schemas';

export function LineOrders(_props: { line: LineSummary }) {
  return null;
}
