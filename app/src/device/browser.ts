import { t } from '@lingui/core/macro';
import { openBrowserAsync } from 'expo-web-browser';
import { Alert } from 'react-native';

/** Opens a page outside the app. Call it straight from a tap; the address may follow later. */
export async function openInBrowser(
  address: string | PromiseLike<string | undefined>,
): Promise<void> {
  const url = await address;
  if (!url) return;
  try {
    await openBrowserAsync(url);
  } catch {
    // The work profile of a company's Android phone often has no browser.
    Alert.alert(t`The page did not open`, t`Check that this phone has a web browser turned on.`);
  }
}
