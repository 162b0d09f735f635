import type { z } from 'zod';

const MOST_ISSUES = 10;

/** For `safeParse`: says "is missing" in place of "expected string, received undefined". */
export const readableIssues = {
  error: (issue: z.core.$ZodRawIssue) => (issue.input === undefined ? 'is missing' : undefined),
};

/** Names each wrong field and why, never quoting its value. */
export function describeIssues({ issues }: z.ZodError): string {
  return issues
    .slice(0, MOST_ISSUES)
    .map(({ path, message }) => (path.length > 0 ? `${path.join('.')}: ${message}` : message))
    .join('; ');
}
