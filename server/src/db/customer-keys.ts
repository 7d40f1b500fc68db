import { limits, phoneSearchText, searchKey, searchTextOf } from '@dispatch/domain';

// A few characters unfold into many, and PostgreSQL limits what an index entry can hold.
const INDEXED_BYTES = 2400;

interface Caller {
  name: string;
  phone?: string | null;
}

function fitForIndex(text: string): string {
  if (Buffer.byteLength(text) <= INDEXED_BYTES) return text;
  const { read } = new TextEncoder().encodeInto(text, new Uint8Array(INDEXED_BYTES));
  return text.slice(0, read);
}

function callerText({ name, phone }: Caller): string {
  return searchTextOf(name) + phoneSearchText(phone ?? '');
}

/** What is stored beside a customer, to sort and find them by. */
export function customerKeys(customer: Caller): { search_key: string; search_text: string } {
  return {
    search_key: [...searchKey(customer.name)].slice(0, limits.nameLength).join(''),
    search_text: fitForIndex(callerText(customer)),
  };
}

/** A site's text holds its customer's too, so that "miller high street" is one match. */
export function siteKeys(customer: Caller, address: string): { search_text: string } {
  return { search_text: fitForIndex(callerText(customer) + searchTextOf(address)) };
}
