import { expect, it } from 'vitest';

import { day, email, problemWith, signInCode, text } from './fields';

it('Scenario 20: takes an address and a code as they are pasted', () => {
  expect(email.parse(' Name@Example.COM ')).toBe('name@example.com');
  expect(email.parse('\u200bname＠example.com\n')).toBe('name@example.com');
  for (const typed of ['012 345', '012-345', ' 012345\n', '０１２３４５'])
    expect(signInCode.parse(typed)).toBe('012345');
});

it.each(['', 'name', 'name@example', 'a@example.com, b@example.com', 'a@example.com\r\nBcc: b@example.com'])(
  'says what an address should look like, given %j',
  (typed) => {
    expect(problemWith(email, typed)).toContain('name@example.com');
  },
);

it('counts an emoji as one character', () => {
  expect(problemWith(text(3), '🌊🌊🌊')).toBeUndefined();
  expect(problemWith(text(3), '🌊🌊🌊🌊')).toBe('Keep this to 3 characters or fewer.');
});

it('refuses a day that no calendar has', () => {
  expect(day.safeParse('2027-02-29').success).toBe(false);
  expect(day.safeParse('2028-02-29').success).toBe(true);
});
