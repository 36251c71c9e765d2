// Everyone in the safety plan who has a number.
import { usePlan } from '@/components/safetyPlan/usePlan';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Layout';
import { Section } from '@/components/ui/Section';

import { ContactLine } from './ContactLine';

export function MyPeople() {
  const { people, professionals } = usePlan().plan;
  const reachable = [...people, ...professionals].flatMap(({ name, phone }) =>
    phone ? { name, phone } : [],
  );
  if (reachable.length === 0) return null;
  return (
    <Section title="My people" hint="A text opens with a message ready to send.">
      <Card>
        <Column gap="xl">
          {reachable.map((contact, index) => (
            <ContactLine key={index} {...contact} />
          ))}
        </Column>
      </Card>
    </Section>
  );
}
