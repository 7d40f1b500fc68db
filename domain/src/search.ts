import { nationalNumber, phoneSpellings } from './phone-numbers';
import { numberKey, searchKey, tidyLine } from './text';

// A record has a search text: its words in every spelling, with a space on either side of each. A
// search is a list of terms, and a record matches if its text contains some spelling of each.

/** The spellings of one typed word. */
export type SearchTerm = string[];

/** People write these in a word, leave them out, or put a space there. Other signs are text. */
const SEPARATORS = /[\p{Pd}\p{Ps}\p{Pe}\p{Pi}\p{Pf}\p{Cf}−'"`´ʼ′.,:;/_+#]+/u;
const PHONE_NUMBER = /(^|\s)(\(?\+\d[\d ()./\p{Pd}]*|[\d(](?:[ ()./\p{Pd}]*\d){6,})(?=\s|$)/gu;
const ORDER_NUMBER = /^(# ?|(?!0))(\d{1,8})$/;

const partsOf = (word: string): string[] => word.split(SEPARATORS).map(searchKey).filter(Boolean);

const unique = (words: string[]): string[] => [...new Set(words)].filter(Boolean);

/** "Müller" is also written "Mueller". */
export const withoutUmlauts = (text: string): string =>
  text.normalize('NFD').replace(/([aou])\u0308/gi, '$1e');

/** The plain words of a text, in order. */
export function wordsOf(text: string): string[] {
  return tidyLine(text).split(' ').flatMap(partsOf);
}

function spellingsOf(word: string): SearchTerm {
  const parts = partsOf(word);
  return unique([parts.join(''), parts.join(' '), partsOf(withoutUmlauts(word)).join('')]);
}

const spaced = (words: string[]): string => ` ${words.join(' ')} `;

/** For a name, an address or a container's number. */
export function searchTextOf(text: string): string {
  const words = wordsOf(text);
  const others = tidyLine(text)
    .split(' ')
    .flatMap((word) => [...spellingsOf(word), ...(word.match(/\d+/g) ?? [])])
    .filter((word) => !word.includes(' ') && !words.includes(word));
  return spaced([...words, ...unique(others)]);
}

export function phoneSearchText(phone: string): string {
  const national = nationalNumber(phone);
  return national && spaced(unique([...phoneSpellings(phone), `0${national}`]));
}

export function searchTermsOf(typed: string): SearchTerm[] {
  const text = tidyLine(typed.replace(/\p{Cf}/gu, ''));
  // A run of digits may as well be a house number and a postcode, so it stays findable as typed.
  const phones = [...text.matchAll(PHONE_NUMBER)].map(([run]) =>
    unique([...phoneSpellings(run), wordsOf(run).join(' ')]),
  );
  const words = text.replace(PHONE_NUMBER, ' ').split(' ').map(spellingsOf);
  return [...words, ...phones].filter((term) => term.length > 0);
}

/** "4" may be order 4 among other things, "#4" is nothing else, and "004" is a container. */
export function orderNumberIn(typed: string): { number: number; isAll: boolean } | undefined {
  const [, sign, digits] = ORDER_NUMBER.exec(tidyLine(typed)) ?? [];
  return digits ? { number: Number(digits), isAll: !!sign } : undefined;
}

/** Sorts 2 before 10, by putting the length of each run of digits in front of it. */
export function naturalSortKey(number: string): string {
  const withLength = (_: string, digits: string): string =>
    String(digits.length).padStart(2, '0') + digits;
  return numberKey(number.replace(/0*(\d+)/g, withLength));
}

export interface ContainerKeys {
  search_key: string;
  search_text: string;
  sort_key: string;
}

/** What is stored beside a container's number, to find and sort it by. */
export function containerKeys(number: string): ContainerKeys {
  return {
    search_key: numberKey(number),
    search_text: searchTextOf(number) + (/\s/.test(number) ? spaced([numberKey(number)]) : ''),
    sort_key: naturalSortKey(number),
  };
}
