/** The navigator reads the address bar by itself. */
export const linkSource = { prefixes: [] };

export async function readOpeningPath(): Promise<string | undefined> {
  return location.pathname + location.search;
}
