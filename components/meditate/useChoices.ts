// The last choices made in the player. One value holds every session's, because its name is stored in the clear.
import { useLocalValue } from '@/components/data/useLocalValue';
import { usePremium } from '@/components/data/usePremium';
import { choicesFor, remember, type Choices, type Remembered } from '@/services/meditation/choices';
import type { MeditationSession } from '@/types/meditation';

export function useChoices(session: MeditationSession) {
  const [remembered, keep] = useLocalValue<Remembered>('listening');
  return {
    choices: choicesFor(session, remembered, usePremium()),
    onChoose: (change: Partial<Choices>) => keep(remember(session, remembered, change)),
  };
}

export type Choosing = ReturnType<typeof useChoices>;
