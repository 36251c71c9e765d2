// A diary entry, and the fields that a person adds to their own card.
import { z } from 'zod';

import { day, instant, rating, requiredText, slug, text, uuid } from '../fields';
import { limits } from '../limits';

// An absent rating means "not rated", never 0. An act stands with or without one.
const urge = z.looseObject({ level: rating.optional(), acted: z.boolean() });

/** A scale is 0–5, yes/no is 1 or 0, and a number is itself. Only an urge can be acted on. */
const ownAnswer = z.looseObject({
  value: z.number().min(0).max(limits.fieldAmount).optional(),
  acted: z.boolean().optional(),
});

export const diaryEntry = z.looseObject({
  id: uuid,
  date: day,
  emotions: z
    .object({ sadness: rating, anxiety: rating, anger: rating, shame: rating, joy: rating })
    .partial()
    .strict(),
  urges: z
    .object({ selfHarm: urge, suicidalThoughts: urge, substance: urge, quitTherapy: urge })
    .partial()
    .strict(),
  /** By the id of a diary field. */
  own: z.record(slug, ownAnswer).optional(),
  skillIds: z.array(slug).max(200),
  note: text(limits.diaryNote),
  crisisFlag: z.boolean(),
});
export type DiaryEntry = z.infer<typeof diaryEntry>;

export const diaryField = z.looseObject({
  /** A uuid, or a ready-made field's name, so that two phones that add it get one field. */
  id: slug,
  label: requiredText(limits.fieldLabel, 'Give it a name.'),
  group: z.enum(['emotion', 'urge', 'other']),
  measure: z.enum(['scale', 'yesNo', 'number']),
  unit: text(limits.fieldUnit).optional(),
  retired: z.boolean(),
  createdAt: instant,
});
export type DiaryField = z.infer<typeof diaryField>;
