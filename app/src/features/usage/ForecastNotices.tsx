import type { LineSummary } from '@telecom/contract/features/lines/schemas';

export function ForecastNotices(_props: { line: LineSummary }) {
  return null;
}
