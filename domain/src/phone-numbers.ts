/** No calling code begins with another, so the first digits tell how long it is. */
const CALLING_CODE = /^(?:[17]|2[07]|3[0-469]|4[013-9]|5[1-8]|6[0-6]|8[1246]|9[0-58]|\d{3})/;
const LONGEST_WITHOUT_CODE = 10;

const digitsOf = (phone: string): string => phone.replace(/\D/g, '');

/** "+49 (0)171 234 5678" and "0171/2345678" are both 1712345678. */
export function nationalNumber(phone: string): string {
  const digits = digitsOf(phone);
  const hasCode =
    /^\D*(\+|00)/.test(phone) || (!digits.startsWith('0') && digits.length > LONGEST_WITHOUT_CODE);
  const number = digits.replace(/^0+/, '');
  return hasCode ? number.replace(CALLING_CODE, '').replace(/^0+/, '') : number;
}

/** The digits as they were written, and without any prefix. */
export function phoneSpellings(phone: string): string[] {
  return [digitsOf(phone), nationalNumber(phone)];
}
