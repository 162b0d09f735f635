/** The navigator reads the address bar by itself. */
export const linkSource = { prefixes: [] };

export async function readOpeningPath(): Promise<string | undefined> {
  return location.pathname + location.search;
}

export function followLink(path: string): void {
  history.pushState(null, '', path);
  // The navigator follows the address, but a browser says nothing of a change made by script.
  dispatchEvent(new PopStateEvent('popstate'));
}
