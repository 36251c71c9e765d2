// The form for one item. What is typed stays on the phone until it is in the plan.
import { checkItem, isSameItem, withItem, type PlanItem, type PlanPart } from '@middlewater/core/safetyPlan';
import { useRef, useState } from 'react';

import { useLocalValue } from '@/components/data/useLocalValue';

import type { ChangePlan } from './useChangePlan';

interface Draft {
  from: PlanItem;
  typed: PlanItem;
}

const newItem: PlanItem = { name: '' };

/** With `edited`, the form changes that item. Without, it adds one. */
export function useItemForm(part: PlanPart, change: ChangePlan, edited = newItem) {
  const [drafts = [], setDrafts] = useLocalValue<Draft[]>(`plan-drafts/${part}`);
  const [wasRefused, setWasRefused] = useState(false);
  const hasTypedSinceSubmit = useRef(false);
  const draft = drafts.find(({ from }) => isSameItem(from, edited));
  const others = drafts.filter((other) => other !== draft);
  const typed = draft?.typed ?? edited;
  const { item, errors } = checkItem(part, typed);
  const discard = () => setDrafts(others.length > 0 ? others : null);

  function type(words: Partial<PlanItem>) {
    hasTypedSinceSubmit.current = true;
    setDrafts([...others, { from: edited, typed: { ...typed, ...words } }]);
  }

  async function submit() {
    const isValid = !errors.name && !errors.phone;
    setWasRefused(!isValid);
    hasTypedSinceSubmit.current = false;
    const isSaved = isValid && (await change((plan) => withItem(plan, part, item, edited)));
    if (isSaved && !hasTypedSinceSubmit.current) discard();
    return isSaved;
  }

  return {
    part,
    typed,
    errors: wasRefused ? errors : undefined,
    hasWords: !!(item.name || item.phone),
    type,
    submit,
    discard,
  };
}

export type ItemForm = ReturnType<typeof useItemForm>;
