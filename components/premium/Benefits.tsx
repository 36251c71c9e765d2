// What premium adds.
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Inline } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { skills } from '@/content/skills';

const benefits = [
  ['compass-outline', `All ${skills.length} guided skills`],
  ['water-outline', 'Every meditation and soundscape'],
  ['book-outline', 'Unlimited diary entries'],
  ['stats-chart-outline', 'A year of skill and mood trends'],
  ['document-text-outline', 'Export for your therapist'],
  ['mail-outline', 'Priority support'],
] as const;

export function Benefits() {
  return (
    <Card>
      {benefits.map(([icon, benefit]) => (
        <Inline key={icon} gap="md">
          <Icon name={icon} ink="violet" size={20} />
          <Text fill>{benefit}</Text>
        </Inline>
      ))}
    </Card>
  );
}
