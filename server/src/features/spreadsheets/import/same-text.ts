import { tidyLine } from '@dispatch/domain';
import type { TableRow } from '../reading/rows';

/** Without the quotes and dashes that a word processor puts in. */
export function plainPunctuation(text: string): string {
  return text
    .replace(/[‘’‚´`]/g, "'")
    .replace(/[“”„]/g, '"')
    .replace(/\p{Pd}/gu, '-');
}

/** Equal for two spellings of one name. Accents count: Müller and Muller may be two customers. */
export function nameKey(name: string): string {
  return tidyLine(plainPunctuation(name).normalize('NFKC')).toLowerCase().toUpperCase();
}

/** Also equal for an address in one cell and in three. */
export function addressKey(address: string): string {
  return nameKey(address.replaceAll(',', ' '));
}

export function phoneKey(phone: string): string {
  return nameKey(phone).replace(/[\s'()./-]/g, '');
}

export function addressOf({ address, postcode, town }: TableRow): string | undefined {
  const place = [postcode, town].filter(Boolean).join(' ');
  return [address, place].filter(Boolean).join(', ') || undefined;
}
