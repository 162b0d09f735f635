/** Browsers allow a new tab only during a tap, so it opens before its address is known. */
export async function openInBrowser(
  address: string | PromiseLike<string | undefined>,
): Promise<void> {
  const tab = window.open();
  if (tab) tab.opener = null;
  const url = await address;
  if (url) (tab ?? window).location.assign(url);
  else tab?.close();
}
