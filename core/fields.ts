// The rules for single values, declared once for the forms and the server.
import { z } from 'zod';

import { highestRating } from './diaryCard';
import { limits } from './limits';
import { dialable } from './phoneNumbers';
import { plainText } from './typedText';

export const uuid = z.guid();
export const day = z.iso.date('Use a real date, written as YYYY-MM-DD.');
export const instant = z.iso.datetime({ offset: true });
export const slug = z.string().regex(/^[a-z0-9-]{1,64}$/);
export const rating = z.int().min(0).max(highestRating);

export const text = (most: number) => z.string().max(most, `Keep this to ${most} characters or fewer.`);

export const requiredText = (most: number, whenEmpty: string) =>
  z.string().trim().min(1, whenEmpty).pipe(text(most));

export const phoneNumber = requiredText(limits.phoneNumber, 'Enter a phone number.').refine(
  (typed) => dialable(typed) !== null,
  'Enter one phone number, with no name or other words.',
);

export const email = z
  .string()
  .max(320, 'That is too long for an email address.')
  .overwrite((typed) => plainText(typed).toLowerCase())
  .pipe(
    z
      .email({ pattern: z.regexes.html5Email, error: 'Enter an email address, like name@example.com.' })
      .regex(/@.+\./, 'Enter the whole address, like name@example.com.'),
  );

export const signInCode = z
  .string()
  .overwrite((typed) => plainText(typed).replace(/[\s.-]/g, ''))
  .regex(/^\d{6}$/, 'Enter the six digits from the email.');

/** What to show beside a form's field, or undefined when the value is fine. */
export const problemWith = (schema: z.ZodType, value: unknown) =>
  schema.safeParse(value).error?.issues[0]?.message;
