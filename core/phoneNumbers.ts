// Turns a number as people write it into what a dialer takes.
import { plainText } from './typedText';

const keypad = '22233344455566677778889999';
const spell = (word: string) => word.replace(/[A-Z]/g, (letter) => keypad.charAt(letter.charCodeAt(0) - 65));

/** Null when the text is not one number: a guess could ring the wrong person in an emergency. */
export function dialable(typed: string): string | null {
  const [written = '', extension] = plainText(typed)
    .toUpperCase()
    .split(/[\s,]*(?:EXTENSION|EXT\.?|X)\s*(\d+)$/);
  const number = written
    .replace(/^TEL:\s*/, '')
    // "(0)" is the trunk prefix, which is left out after a country code.
    .replace(/^((?:\+|00)\s*\d{1,3})[\s-]*\(0\)/, '$1')
    // Letters are keypad digits only in a North American freephone number, as in 1-800-273-TALK.
    .replace(/^(?:\+?1[\s.-]?)?\(?8(\d)\1\)?(?:[\s.-]?[A-Z\d]){7}$/, spell)
    // One slash may follow an area code. Anywhere else it stands between two numbers.
    .replace(/^(0[1-9]\d{1,4})\s*\/(?=[\s\d-]{5})/, '$1')
    .replace(/[\s().-]/g, '');
  if (!/^[+*#]?\d{2,17}#?$/.test(number)) return null;
  return extension ? `${number},${extension}` : number;
}
