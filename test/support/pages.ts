/** The items of every page of a list. */
export async function readAllPages(client, path, query) {
  const items = [];
  let cursor;
  do {
    const page = await client.read(
      `${path}?${new URLSearchParams({ ...query, ...(cursor && { cursor }) })}`,
    );
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return items;
}
