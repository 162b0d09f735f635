import { openBrowserAsync } from 'expo-web-browser';

/** Opens a page outside the app. Call it straight from a tap; the address may follow later. */
export async function openInBrowser(
  address: string | PromiseLike<string | undefined>,
): Promise<void> {
  const url = await address;
  if (url) await openBrowserAsync(url);
}
