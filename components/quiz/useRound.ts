// How a day's quiz stands. Home reads this too, so it must not import the bank.
import type { Day } from '@middlewater/core/days';

import { useLocalValue } from '@/components/data/useLocalValue';
import { useRecord } from '@/components/data/useRecord';
import { roundName, type Round } from '@/services/quiz/round';

export function useRound(date: Day) {
  const [latest, setRound] = useLocalValue<Round>(roundName);
  const scored = useRecord('quiz-attempts', date)?.data;
  return { round: latest?.date === date ? latest : undefined, setRound, scored };
}
