// Control characters and halves of a broken emoji, which a database would refuse or mangle.
const UNSTORABLE = /[^\P{Cc}\n\t]|\p{Cs}/gu;

/** Free text as it is stored: line breaks stay, stray outer space goes. */
export function tidyText(typed: string): string {
  return typed.replace(UNSTORABLE, '').normalize('NFC').trim();
}

export function tidyLine(typed: string): string {
  return tidyText(typed).replace(/\s+/g, ' ');
}

/** Phone keyboards and pasted text bring typographic dashes and invisible marks. */
export function tidyContainerNumber(typed: string): string {
  const plain = typed
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .replace(/\p{Pd}|−/gu, '-');
  return tidyLine(plain).toUpperCase();
}

/** What a search compares: "Müller" and "MULLER" have one key, and so do "Straße" and "STRASSE". */
export function searchKey(text: string): string {
  return tidyLine(text).normalize('NFKD').replace(/\p{M}/gu, '').toLowerCase().toUpperCase();
}

/** A container number without its separators, so that "ab12" finds AB-12. */
export function numberKey(number: string): string {
  return searchKey(number).replace(/[^\p{L}\p{N}]/gu, '');
}
