// Favourite skills: the list on the Skills tab, and the heart that adds to it.
import { useRecord } from '@/components/data/useRecord';
import { useRecords } from '@/components/data/useRecords';
import { useRecordStore } from '@/components/data/useRecordStore';
import { useServices } from '@/components/shell/ServicesContext';
import { IconButton } from '@/components/ui/IconButton';
import { Section } from '@/components/ui/Section';
import { showToast } from '@/components/ui/Toast';
import { findSkills } from '@/content/skills';
import { describeProblem } from '@/services/problems';

import { SkillList } from './SkillList';

export function Favourites() {
  const favourites = findSkills(useRecords('favourites').map(({ key }) => key));
  const isEmpty = favourites.length === 0;
  return (
    <Section title="Favourites" hint={isEmpty ? 'Tap the heart on a skill to keep it here.' : undefined}>
      {!isEmpty && <SkillList skills={favourites} />}
    </Section>
  );
}

export function FavouriteButton({ skillId }: { skillId: string }) {
  const store = useRecordStore();
  const { clock, haptics } = useServices();
  const isFavourite = !!useRecord('favourites', skillId);

  function toggle() {
    haptics.tick();
    const change = isFavourite
      ? store?.remove('favourites', skillId)
      : store?.save('favourites', skillId, { addedAt: clock.now().toISOString() });
    change?.catch((error: unknown) => showToast(describeProblem(error)));
  }

  return (
    <IconButton
      icon={isFavourite ? 'heart' : 'heart-outline'}
      label={isFavourite ? 'Remove from favourites' : 'Add to favourites'}
      onPress={toggle}
    />
  );
}
