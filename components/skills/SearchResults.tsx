// What a search found, under a way to Crisis if its words suggest danger.
import { router } from 'expo-router';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { asksForHelp } from '@/services/skills/asksForHelp';
import { searchSkills } from '@/services/skills/search';
import { counted } from '@/services/wording';

import { SkillList } from './SkillList';
import { useMayPractise } from './useMayPractise';
import { WayToHelp } from './WayToHelp';

const mostShown = 12;

export function SearchResults({ query }: { query: string }) {
  const mayPractise = useMayPractise();
  const inDanger = asksForHelp(query);
  // Someone who may be in danger is shown nothing that is for sale.
  const found = searchSkills(query).filter((skill) => !inDanger || mayPractise(skill));
  const tally =
    found.length > mostShown ? `The closest ${mostShown} skills` : `${counted(found.length, 'skill')} found`;
  useAnnouncement(inDanger ? null : tally);
  return (
    <>
      {inDanger && <WayToHelp />}
      {found.length > 0 && (
        <>
          <Text variant="label" ink="muted">
            {tally}
          </Text>
          <SkillList skills={found.slice(0, mostShown)} />
        </>
      )}
      {found.length === 0 && !inDanger && (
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
