// Reduces typed text to bare words, so that case, accents, hyphens and apostrophes make no difference.
export const wordsIn = (text: string): string[] =>
  text
    .replace(/['‘’ʼ`´]/g, '')
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .match(/[a-z0-9]+/g) ?? [];

/** A phrase as one term: "Can't sleep" is "cantsleep". */
export const asTerm = (phrase: string) => wordsIn(phrase).join('');

const longestPhrase = 6;
const mostWords = 40;

/** Every run of neighbouring words as one term, which finds a phrase inside a sentence. */
export function phrasesIn(text: string): string[] {
  const words = wordsIn(text).slice(0, mostWords);
  return words.flatMap((_, start) =>
    words.slice(start, start + longestPhrase).map((__, last, run) => run.slice(0, last + 1).join('')),
  );
}
