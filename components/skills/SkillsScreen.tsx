// The Skills tab: search, or browse by need, module and favourite.
import { router } from 'expo-router';
import { useDeferredValue, useState } from 'react';

import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { prepareSearch } from '@/services/skills/search';

import { Favourites } from './Favourites';
import { ModuleGrid } from './ModuleGrid';
import { SearchField } from './SearchField';
import { SearchResults } from './SearchResults';
import { SkillStats } from './SkillStats';
import { WaysIn } from './WaysIn';

export function SkillsScreen() {
  const [typed, setTyped] = useState('');
  const query = useDeferredValue(typed.trim());
  return (
    <Screen
      kind="tab"
      title="Skills"
      subtitle="Small things to do, one step at a time."
      closingLine={
        query ? undefined : 'Practising on calm days can make a skill easier to reach on hard ones.'
      }
    >
      <SearchField
        label="Search skills"
        placeholder="Search skills"
        value={typed}
        onChangeText={setTyped}
        onFocus={prepareSearch}
      />
      {query ? <SearchResults query={query} /> : <Overview />}
    </Screen>
  );
}

function Overview() {
  return (
    <>
      <WaysIn />
      <SkillStats />
      <ModuleGrid />
      <Favourites />
      <Section title="Looking back">
        <RowGroup>
          <Row
            icon="link-outline"
            title="Chain analysis"
            subtitle="See what led up to something you acted on."
            onPress={() => router.push('/chains')}
          />
        </RowGroup>
      </Section>
    </>
  );
}
