import type { LineSummary } from '@telecom/contract/features/lines/schemas';

export function TopUpAction(_props: { line: LineSummary }) {
  return null;
}
