// Onboarding's answers. They stay on this phone until the last step, so that half of them never sync.
import { useState } from 'react';

import { useLocalValue } from '@/components/data/useLocalValue';
import { useRecordStore } from '@/components/data/useRecordStore';
import { problemWithName } from '@/components/settings/NameField';
import { useServices } from '@/components/shell/ServicesContext';
import { useAction } from '@/components/ui/useAction';
import { unitedStates } from '@/content/crisisLines';
import { numbersToSave, typedFrom, type TypedNumbers } from '@/services/settings/typedNumbers';

export const steps = ['name', 'reminder', 'numbers'] as const;

interface Answers {
  step: (typeof steps)[number];
  displayName: string;
  reminderTime: string | null;
  numbers: TypedNumbers;
}

const unanswered: Answers = {
  step: 'name',
  displayName: '',
  reminderTime: null,
  numbers: typedFrom(unitedStates),
};

export function useOnboarding() {
  const store = useRecordStore();
  const { region } = useServices();
  const [kept, keep] = useLocalValue<Answers>('onboarding');
  const answers = kept ?? unanswered;
  const [triedStep, setTriedStep] = useState<Answers['step']>();
  const answer = (fresh: Partial<Answers>) => keep({ ...answers, ...fresh });
  const { step, displayName, reminderTime } = answers;
  const move = (by: number) => answer({ step: steps[steps.indexOf(step) + by] ?? step });

  const next = useAction(async () => {
    setTriedStep(step);
    if (problemWithName(displayName)) return;
    if (step !== 'numbers') return move(1);
    const numbers = numbersToSave(answers.numbers, region());
    if (!numbers) return;
    await store?.saveProfile({ ...numbers, reminderTime, displayName });
    keep(null);
  });

  return { answers, answer, next, back: () => move(-1), showsProblems: triedStep === step };
}
