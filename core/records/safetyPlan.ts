// A safety plan: six parts, and reasons for living if the person wants them.
import { z } from 'zod';

import { phoneNumber, requiredText } from '../fields';
import { limits } from '../limits';

export const planLine = requiredText(limits.planLine, 'Write a few words first.');
const lines = z.array(planLine).max(limits.planLines);

export const contact = z.looseObject({
  name: requiredText(limits.displayName, 'Enter a name.'),
  phone: phoneNumber.optional(),
});
export type Contact = z.infer<typeof contact>;
const contacts = z.array(contact).max(limits.planLines);

export const safetyPlan = z.looseObject({
  warningSigns: lines,
  byMyself: lines,
  distractions: lines,
  people: contacts,
  professionals: contacts,
  surroundings: lines,
  reasons: lines,
});
export type SafetyPlan = z.infer<typeof safetyPlan>;
