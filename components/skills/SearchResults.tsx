// What a search found, under a way to Crisis if its words suggest danger.
import { crisisSkillIds } from '@middlewater/core/crisis';
import { router } from 'expo-router';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { findSkills } from '@/content/skills';
import { asksForHelp } from '@/services/skills/asksForHelp';
import { searchSkills } from '@/services/skills/search';
import { counted } from '@/services/wording';
import type { Skill } from '@/types/skill';

import { SkillList } from './SkillList';
import { useMayPractise } from './useMayPractise';
import { WayToHelp } from './WayToHelp';

const mostShown = 12;
const firstCrisisSkills = findSkills(crisisSkillIds.slice(0, 3));

export function SearchResults({ query }: { query: string }) {
  const mayPractise = useMayPractise();
  const inDanger = asksForHelp(query);
  // "My husband hits me" matches skills for keeping the peace. In danger, only Crisis skills are safe to offer.
  const found = inDanger ? firstCrisisSkills : searchSkills(query);
  // After the best match, what can be opened now comes before what is locked.
  const isLater = (skill: Skill) => Number(skill !== found[0] && !mayPractise(skill));
  const listed = found.slice(0, mostShown).sort((one, other) => isLater(one) - isLater(other));
  const tally =
    found.length > mostShown ? `The closest ${mostShown} skills` : `${counted(found.length, 'skill')} found`;
  useAnnouncement(inDanger ? null : tally);
  return (
    <>
      {inDanger && <WayToHelp />}
      {found.length > 0 && (
        <>
          <Text variant="label" ink="muted">
            {inDanger ? 'For the next few minutes' : tally}
          </Text>
          <SkillList skills={listed} />
        </>
      )}
      {found.length === 0 && (
        <EmptyState
          icon="search-outline"
          title="No skill matches that"
          message={'You might try an everyday word, such as "worry" or "lonely".'}
        >
          <Button label="What do I need right now?" look="soft" onPress={() => router.push('/need')} />
        </EmptyState>
      )}
    </>
  );
}
