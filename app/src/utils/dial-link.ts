/** The first number in what the office typed. Stars and hashes would be dialled as service codes. */
export function dialLink(typed: string): string | null {
  const number = /\+?\d[\d\s()./-]*/.exec(typed)?.[0];
  if (!number) return null;
  // "+49 (0)30" is dialled without the 0.
  return `tel:${number.replace(/^(\+\d+\s*)\(0\)/, '$1').replace(/[^\d+]/g, '')}`;
}
