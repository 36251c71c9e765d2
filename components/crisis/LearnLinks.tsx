// The list of pages that explain a crisis.
import { router } from 'expo-router';

import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { crisisPages } from '@/content/understandingCrisis';

export function LearnLinks() {
  return (
    <Section title="Understanding a crisis">
      <RowGroup>
        {crisisPages.map(({ id, icon, title }) => (
          <Row
            key={id}
            icon={icon}
            accent="muted"
            title={title}
            onPress={() => router.push(`/crisis/learn/${id}`)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
