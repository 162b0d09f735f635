import type { Page } from '@playwright/test';
import type { User } from '@telecom/contract/features/accounts/schemas';

/** Makes the web app start with this session, for benchmarks and screenshots. */
export async function startSignedIn(page: Page, { token, user }: { token: string; user: User }) {
  const stored = {
    session: { session: { token, user } },
    preferences: { offerFamily: user.offerFamily, deviceKey: '-' },
  };
  await page.addInitScript((entries) => {
    // With stored replies, a screen would be timed or pictured before the server had answered.
    localStorage.clear();
    for (const [key, state] of entries)
      localStorage.setItem(key, JSON.stringify({ state, version: 0 }));
  }, Object.entries(stored));
}
