// Reads an amount as people type it: "7,5", "7.5 hours", "7:30", "7h30", "7½", "10,000". It never guesses.
import { limits } from './limits';
import { plainText } from './typedText';

interface Counted {
  label: string;
  unit?: string;
}

/** Neither is set when nothing was typed. */
interface Amount {
  value?: number;
  problem?: string;
}

const fractions: Record<string, string> = { '¼': '.25', '½': '.5', '¾': '.75' };
const number = String.raw`(\d+\.?\d*|\.\d+)`;
const hours = '(?:h|hrs?|hours?)';
const minutes = '(?:m|mins?|minutes?)';
const clockTime = new RegExp(String.raw`^(\d+) ?(?::|${hours}) ?([0-5]\d) ?${hours}?$`);
const spokenTime = new RegExp(`^(?:${number} ?${hours})?(?: |, | and )?(?:${number} ?${minutes})?$`);
const numberAndWords = new RegExp(`^${number} ?(.*)$`);

/** How many minutes one of the field's units lasts, if it counts time. */
function minutesPerUnit({ label, unit }: Counted) {
  const name = (unit || label).toLowerCase();
  if (/^h$|\b(hrs?|hours?)\b/.test(name)) return 60;
  return /\b(mins?|minutes?)\b/.test(name) ? 1 : undefined;
}

function readTime(text: string, field: Counted) {
  const perUnit = minutesPerUnit(field);
  // In a field of minutes, "1:30" could be an hour and a half or ninety seconds.
  if (!perUnit || (perUnit === 1 && text.includes(':'))) return undefined;
  const parts = clockTime.exec(text) ?? spokenTime.exec(text);
  if (!parts) return undefined;
  return Math.round(((Number(parts[1] ?? 0) * 60 + Number(parts[2] ?? 0)) / perUnit) * 100) / 100;
}

function readNumber(text: string, field: Counted) {
  const [, digits, words = ''] = numberAndWords.exec(text) ?? [];
  const singular = (name: string) => name.replace(/(..)[es]*$/, '$1');
  const unit = plainText(field.unit ?? '').toLowerCase();
  // Another unit, or a word such as "k", would change what the number means.
  const isItsUnit = unit
    ? singular(words) === singular(unit)
    : /^[a-z]{2,}$/.test(words) && !/^(dozen|hundred|thousand|million)/.test(words);
  return digits && (words === '' || isItsUnit) ? Number(digits) : undefined;
}

export function readAmount(typed: string, field: Counted): Amount {
  // Fractions go first: normalising would turn "7½" into "71⁄2".
  const written = plainText(typed.replace(/\s*([¼½¾])/, (_, sign: string) => fractions[sign] ?? sign))
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .replace(/([a-z])\.$/, '$1');
  if (written === '') return {};
  if (written.startsWith('-')) return { problem: 'Enter 0 or more.' };
  if (/^[1-9]\d?\.\d{3}(?!\d)/.test(written)) {
    return { problem: 'That dot could mean thousands. Leave it out, or use two decimal places.' };
  }

  const text = written
    .replace(/^([1-9]\d{0,2})[, '’\u066c](\d{3})(?!\d)/, '$1$2')
    .replace(/[,\u066b](?=\d|$)/, '.');
  const value = readTime(text, field) ?? readNumber(text, field);
  if (value === undefined) {
    return { problem: `Enter one number${field.unit ? ` of ${field.unit}` : ''}, like 7 or 7.5.` };
  }
  return value > limits.fieldAmount ? { problem: `Enter ${limits.fieldAmount} or less.` } : { value };
}
