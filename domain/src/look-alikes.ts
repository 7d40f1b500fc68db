import { withoutUmlauts, wordsOf } from './search';

/** Words that tell no two customers apart. */
const FILLERS = new Set(
  '& AND UND THE MR MRS MS DR HERR FRAU FIRMA CO LTD LIMITED PLC LLP LLC INC GMBH AG KG UG GBR OHG'.split(
    ' ',
  ),
);
const SHORTEST_WITH_A_SLIP = 5;

export function tellingWords(name: string): string[] {
  return wordsOf(name.replace(/['’`´ʼ]/g, '')).filter((word) => !FILLERS.has(word));
}

/** Equal but for one letter that was added, dropped or changed. */
function differsByASlip(a: string, b: string): boolean {
  if (Math.max(a.length, b.length) < SHORTEST_WITH_A_SLIP || /\d/.test(a + b)) return a === b;
  const slip = [...a].findIndex((letter, index) => letter !== b[index]);
  const from = slip < 0 ? a.length : slip;
  const [restOfA, restOfB] = [a.slice(from + 1), b.slice(from + 1)];
  return restOfA === restOfB || restOfA === b.slice(from) || restOfB === a.slice(from);
}

/** One name has all the telling words of the other, in any order and allowing for a slip in each. */
export function namesLookAlike(a: string, b: string): boolean {
  const covers = (name: string, other: string): boolean => {
    const [words, others] = [
      tellingWords(withoutUmlauts(name)),
      tellingWords(withoutUmlauts(other)),
    ];
    return (
      others.length > 0 && others.every((word) => words.some((own) => differsByASlip(own, word)))
    );
  };
  return covers(a, b) || covers(b, a);
}
