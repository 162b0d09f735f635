/** Saves a file of the app's own server. Opening it in a new tab would leave that tab blank. */
export async function download(address: string | PromiseLike<string | undefined>): Promise<void> {
  const href = await address;
  if (href) Object.assign(document.createElement('a'), { href, download: '' }).click();
}
