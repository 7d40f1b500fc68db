import type { Client } from './client';

/** Follows a list to its end. The URL has a query already. */
export async function everyPage(client: Client, url: string): Promise<any[]> {
  const items = [];
  for (let cursor = ''; cursor !== null;) {
    const page = await client.get(`${url}&cursor=${cursor}`);
    items.push(...page.items);
    cursor = page.next_cursor;
  }
  return items;
}
