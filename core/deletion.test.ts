import fc from 'fast-check';
import { expect, it } from 'vitest';

import { confirmsDeletion } from './deletion';

it.each(['DELETE', ' delete ', 'Delete. ', '“DELETE”', 'ＤＥＬＥＴＥ', '\u200eDELETE\n'])(
  'accepts %j',
  (typed) => {
    expect(confirmsDeletion(typed)).toBe(true);
  },
);

it('accepts no other word, and no sentence that holds it', () => {
  expect(['', 'DELET', 'DELETE?'].filter(confirmsDeletion)).toEqual([]);
  fc.assert(
    fc.property(fc.stringMatching(/^[a-z]+$/), (word) =>
      [`${word} DELETE`, `DELETE ${word}`, `DELETE${word}`].every((typed) => !confirmsDeletion(typed)),
    ),
  );
});
