// The skills used that day. Any skill can be ticked, locked or not, and the person's usual ones are a tap away.
import { lastDays, shiftDay, type Day } from '@middlewater/core/days';
import { usualSkills } from '@middlewater/core/diaryAnswers';
import { useState } from 'react';

import { useRecords } from '@/components/data/useRecords';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { Inline } from '@/components/ui/Layout';

import { skillLook } from '../skillLook';
import { CardPart } from './CardPart';
import { SkillPicker } from './SkillPicker';
import type { ChangeCard } from './useCard';

interface Props {
  date: Day;
  skillIds: readonly string[];
  onChange: ChangeCard;
}

export function SkillsCard({ date, skillIds, onChange }: Props) {
  const usual = usualSkills(useRecords('diary', lastDays(14, shiftDay(date, -1))).map(({ data }) => data));
  const [isPicking, setPicking] = useState(false);
  // A chip that is unticked keeps its place, so that a slip takes one tap to undo.
  const [kept, setKept] = useState<string[]>([]);
  const shown = [...new Set([...kept, ...skillIds, ...usual])];

  const toggle = (id: string) =>
    onChange((card) => ({
      ...card,
      skillIds: card.skillIds.includes(id)
        ? card.skillIds.filter((other) => other !== id)
        : [...card.skillIds, id],
    }));

  return (
    <CardPart title="Skills used" hint="Trying counts, whether or not it helped.">
      {shown.length > 0 && (
        <Inline wrap>
          {shown.map((id) => (
            <Chip
              key={id}
              {...skillLook(id)}
              icon="add"
              chosen={skillIds.includes(id)}
              onPress={() => {
                setKept(shown);
                toggle(id);
              }}
            />
          ))}
        </Inline>
      )}
      <Button label="Choose skills" icon="add" look="soft" onPress={() => setPicking(true)} />
      {isPicking && <SkillPicker chosen={skillIds} onToggle={toggle} onClose={() => setPicking(false)} />}
    </CardPart>
  );
}
