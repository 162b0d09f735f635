import type { Page } from '@playwright/test';
import type { User } from '@telecom/contract/features/accounts/schemas';

interface Session {
  token: string;
  user: User;
}

/** Gives the web app this session, as if its user had signed in on an earlier visit. */
export async function startSignedIn(
  page: Page,
  { token, user }: Session,
  { keepsReplies = false } = {},
) {
  const stored = {
    session: { session: { token, user } },
    preferences: { offerFamily: user.offerFamily, deviceKey: '-' },
  };
  await page.addInitScript(
    ([entries, keeps]) => {
      // With stored replies, a screen would be timed or pictured before the server had answered.
      if (!keeps) localStorage.clear();
      for (const [key, state] of entries)
        localStorage[key] ??= JSON.stringify({ state, version: 0 });
    },
    [Object.entries(stored), keepsReplies] as const,
  );
}
