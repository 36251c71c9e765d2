// Undoes what keyboards and clipboards add to addresses, codes and numbers.
const otherZeros = [0x0660, 0x06f0, 0x0966];

/** Full-width, Arabic, Persian and Devanagari digits become ASCII; invisible marks and outer spaces go. */
export const plainText = (typed: string) =>
  typed
    .normalize('NFKC')
    .replace(/[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g, '')
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/[\u0660-\u0669\u06f0-\u06f9\u0966-\u096f]/g, (digit) => {
      const code = digit.charCodeAt(0);
      return String(code - Math.max(...otherZeros.filter((zero) => zero <= code)));
    })
    .trim();
