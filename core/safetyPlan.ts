// Changing a safety plan one item at a time. A plain line is handled as an item with a name and no phone.
import { phoneNumber, problemWith } from './fields';
import { limits } from './limits';
import { contact, planLine, type Contact, type SafetyPlan } from './records/safetyPlan';

/** In the order that a person works through them. */
export const planParts = [
  'warningSigns',
  'byMyself',
  'distractions',
  'people',
  'professionals',
  'surroundings',
  'reasons',
] as const;
export type PlanPart = (typeof planParts)[number];
export type PlanItem = Contact;

export const emptyPlan: SafetyPlan = {
  warningSigns: [],
  byMyself: [],
  distractions: [],
  people: [],
  professionals: [],
  surroundings: [],
  reasons: [],
};

export const holdsContacts = (part: PlanPart) => part === 'people' || part === 'professionals';

export const isBlank = (plan: SafetyPlan) => planParts.every((part) => plan[part].length === 0);

export const isOverfull = (plan: SafetyPlan) =>
  planParts.some((part) => plan[part].length > limits.planLines);

export const itemsOf = (plan: SafetyPlan, part: PlanPart): PlanItem[] =>
  holdsContacts(part) ? plan[part] : plan[part].map((name) => ({ name }));

export const isSameItem = (one: PlanItem, other: PlanItem) =>
  one.name === other.name && one.phone === other.phone;

function withItems(plan: SafetyPlan, part: PlanPart, items: PlanItem[]): SafetyPlan {
  const distinct = items.filter(
    (item, index) => items.findIndex((other) => isSameItem(item, other)) === index,
  );
  return { ...plan, [part]: holdsContacts(part) ? distinct : distinct.map(({ name }) => name) };
}

/** The item takes the place of `replaced`. If there is none, or another phone has removed it, the item goes last. */
export function withItem(plan: SafetyPlan, part: PlanPart, item: PlanItem, replaced?: PlanItem) {
  const items = [...itemsOf(plan, part)];
  const index = items.findIndex((other) => replaced && isSameItem(other, replaced));
  items[index < 0 ? items.length : index] = item;
  return withItems(plan, part, items);
}

export const withoutItem = (plan: SafetyPlan, part: PlanPart, item: PlanItem) =>
  withItems(
    plan,
    part,
    itemsOf(plan, part).filter((other) => !isSameItem(other, item)),
  );

/** The item as it will be stored, and what to show beside each field that is at fault. */
export function checkItem(part: PlanPart, typed: PlanItem) {
  const name = typed.name.trim().replace(/\s+/g, ' ');
  const phone = typed.phone?.trim();
  const item: PlanItem = phone ? { name, phone } : { name };
  return {
    item,
    errors: {
      name: problemWith(holdsContacts(part) ? contact.shape.name : planLine, name),
      phone: problemWith(phoneNumber.optional(), item.phone),
    },
  };
}
