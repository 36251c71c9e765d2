// The profile. Each field is a record of its own, `{ value }`, so that two phones' changes merge.
import { z } from 'zod';

import { mostStones } from '../cairns';
import { day, phoneNumber, requiredText, text } from '../fields';
import { limits } from '../limits';
import { moduleIds } from '../modules';

export const profile = z.object({
  displayName: requiredText(limits.displayName, 'Enter a name or a nickname.'),
  timezone: z.string().regex(/^[\w/+:-]{1,64}$/),
  reminderTime: z
    .string()
    .regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'Use a time written as HH:mm.')
    .nullable(),
  crisisLine: phoneNumber,
  emergencyNumber: phoneNumber,
  /** A crisis service's text number, and the word that starts a conversation with it. */
  textLine: z.looseObject({ number: phoneNumber, keyword: text(20).optional() }).nullable(),
  hideStreak: z.boolean(),
  /** 0 is Sunday. The week at a glance starts on it. */
  therapyWeekday: z.int().min(0).max(6),
  /** The day of the latest check-in that Home has asked after. */
  askedAfter: day,
  /** The stones in each cairn on Home when a practice was last deleted. They never fall below it. */
  cairns: z.record(z.enum(moduleIds), z.int().min(1).max(mostStones)),
});
export type Profile = z.infer<typeof profile>;
export type ProfileField = keyof Profile;
